import { ScrollView, StyleSheet, View } from 'react-native';

import { InputFocusContext, useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { SPACING } from '../../theme/metrics';
import { FlexRow } from '../ui/Flex';
import { FormFrame, SubmitButton } from './FormFrame';

/** A scrolling form with Save. `canAddAnother` adds a button that saves and empties the form. */
export function FormLayout({
  recordForm,
  saveLabel,
  canAddAnother = false,
  actions,
  children,
  ...frameProps
}) {
  const { scrollProps, contentRef, setFocusedInput, scrollToTop } = useFocusedInputScroll();

  async function saveAndAddAnother() {
    if (await recordForm.saveAndReset()) scrollToTop();
  }

  const saveActions = (
    <FlexRow style={styles.actions}>
      {canAddAnother && (
        <SubmitButton
          label="Save and add another"
          onPress={saveAndAddAnother}
          style={styles.addAnother}
          variant="outlined"
        />
      )}
      <SubmitButton label={saveLabel} onPress={recordForm.saveAndClose} style={styles.save} />
    </FlexRow>
  );

  return (
    <FormFrame actions={actions ?? saveActions} recordForm={recordForm} {...frameProps}>
      <ScrollView keyboardShouldPersistTaps="handled" {...scrollProps}>
        <View collapsable={false} ref={contentRef} style={styles.content}>
          <InputFocusContext value={setFocusedInput}>{children}</InputFocusContext>
        </View>
      </ScrollView>
    </FormFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.edge, padding: SPACING.edge, paddingBottom: 32 },
  actions: { alignItems: 'stretch' },
  addAnother: { flexShrink: 1 },
  save: { flexGrow: 1 },
});
