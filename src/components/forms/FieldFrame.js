import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TONES } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const MIN_PAIRED_WIDTH = 150;

export const INVALID_INPUT_STYLE = { borderColor: TONES.danger.accent, borderWidth: 2 };

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.error}>
      <Icon color={TONES.danger.figure} name="alert-circle" size={16} />
      <AppText color={TONES.danger.figure} role="alert" style={styles.errorText} variant="caption">
        {message}
      </AppText>
    </View>
  );
}

/** Puts a label above a control, and its error or `hint` and then `footer` below. */
export function FieldFrame({ label, isRequired, error, hint, footer, children }) {
  return (
    <View style={styles.field}>
      {label && (
        <AppText variant="label">
          {label}
          {isRequired && (
            <AppText style={styles.requiredMark} variant="caption">
              {' '}
              (required)
            </AppText>
          )}
        </AppText>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error && <AppText variant="caption">{hint}</AppText>}
      {footer}
    </View>
  );
}

/** Sets two fields side by side, or stacks them on a narrow screen or with enlarged text. */
export function FieldPair({ children: [firstField, secondField] }) {
  const itemStyle = {
    flexBasis: MIN_PAIRED_WIDTH * useWindowDimensions().fontScale,
    flexGrow: 1,
    flexShrink: 1,
  };
  return (
    <View style={styles.pair}>
      <View style={itemStyle}>{firstField}</View>
      <View style={itemStyle}>{secondField}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  requiredMark: { fontWeight: '400' },
  error: { flexDirection: 'row', gap: 4 },
  errorText: { flex: 1 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
});
