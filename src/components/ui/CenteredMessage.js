import { ScrollView, StyleSheet, View } from 'react-native';

import { PALETTE } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { IconBadge } from './Badges';

/** Fills a screen that has nothing else to show. `picture` replaces the `icon`. */
export function CenteredMessage({
  icon,
  tone,
  picture,
  title,
  message,
  actionLabel,
  onAction,
  children,
}) {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {picture ?? (
        <View style={[styles.halo, { backgroundColor: tone.tint }]}>
          <IconBadge icon={icon} size={64} tone={tone} />
        </View>
      )}
      <AppText role="heading" style={[styles.text, styles.title]} variant="title">
        {title}
      </AppText>
      <AppText color={PALETTE.secondaryText} style={styles.text}>
        {message}
      </AppText>
      {actionLabel && (
        <AppButton icon="add" label={actionLabel} onPress={onAction} style={styles.action} />
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.tight,
    justifyContent: 'center',
    padding: 32,
  },
  halo: { borderRadius: RADII.pill, padding: 28 },
  text: { maxWidth: 310, textAlign: 'center' },
  title: { marginTop: SPACING.gap },
  action: { marginTop: SPACING.gap, paddingHorizontal: 24 },
});
