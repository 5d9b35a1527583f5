import { StyleSheet, View } from 'react-native';

import { TONES } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { LinkButton } from './AppButton';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function InlineNotice({
  icon = 'information-circle',
  tone = TONES.brand,
  message,
  actionLabel,
  onAction,
}) {
  return (
    <View style={[styles.notice, { backgroundColor: tone.tint, borderColor: tone.outline }]}>
      <Icon color={tone.accent} name={icon} size={18} />
      <View style={styles.content}>
        <AppText color={tone.figure} variant="caption">
          {message}
        </AppText>
        {actionLabel && <LinkButton label={actionLabel} onPress={onAction} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: RADII.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.tight,
    padding: SPACING.gap,
  },
  content: { flex: 1 },
  action: { marginBottom: -SPACING.gap, marginTop: -4 },
});
