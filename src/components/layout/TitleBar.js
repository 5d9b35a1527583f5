import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { HEADER_HEIGHT } from '../../theme/metrics';
import { AppButton, IconButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { FlexRow } from '../ui/Flex';

/** The header of a pushed screen. `children` replace the title. */
export function TitleBar({ title, subtitle, isForm = false, onEdit, children }) {
  const { goBack } = useStackNavigation();
  return (
    <FlexRow gap={2} style={styles.bar}>
      <IconButton
        icon={isForm ? 'close' : 'arrow-back'}
        label={isForm ? 'Close' : 'Back'}
        onPress={goBack}
      />
      <View style={styles.content}>
        {children ?? (
          <AppText numberOfLines={2} role="heading" style={styles.title} variant="heading">
            {title}
          </AppText>
        )}
        {subtitle ? (
          <AppText numberOfLines={2} variant="caption">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {onEdit && <AppButton label="Edit" onPress={onEdit} variant="text" />}
    </FlexRow>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: HEADER_HEIGHT, padding: 6 },
  content: { flex: 1, paddingRight: 10 },
  title: { fontSize: 18, lineHeight: 24 },
});
