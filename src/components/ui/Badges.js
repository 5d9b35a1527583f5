import { StyleSheet, View } from 'react-native';

import { PALETTE, TONES } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { formatDayOfMonth, formatShortMonth } from '../../utils/dateFormat';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function IconBadge({ icon, tone, size = 36 }) {
  const shape = {
    backgroundColor: tone.accent,
    borderRadius: size * 0.28,
    height: size,
    width: size,
  };
  return (
    <View style={[styles.centered, shape]}>
      <Icon color={PALETTE.inverseText} name={icon} size={size * 0.52} />
    </View>
  );
}

/** A calendar leaf. It is solid with a `tone`, and gray without one. */
export function DateBadge({ date, tone }) {
  const color = tone && PALETTE.inverseText;
  return (
    <View style={[styles.centered, styles.date, tone && { backgroundColor: tone.accent }]}>
      <AppText color={color} variant="overline">
        {formatShortMonth(date)}
      </AppText>
      <AppText color={color} variant="heading">
        {formatDayOfMonth(date)}
      </AppText>
    </View>
  );
}

export function InitialBadge({ name, size = 44 }) {
  return (
    <View
      aria-hidden
      style={[styles.centered, styles.initial, { minHeight: size, minWidth: size }]}
    >
      <AppText color={TONES.brand.figure} variant={size < 40 ? 'label' : 'heading'}>
        {[...name.trim()][0].toUpperCase()}
      </AppText>
    </View>
  );
}

export function StatusBadge({ label, icon, tone }) {
  return (
    <View style={[styles.status, { backgroundColor: tone.tint, borderColor: tone.outline }]}>
      {icon && <Icon color={tone.figure} name={icon} size={14} />}
      <AppText color={tone.figure} style={styles.statusLabel} variant="captionStrong">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  date: {
    backgroundColor: TONES.neutral.tint,
    borderRadius: RADII.control,
    minHeight: 46,
    minWidth: 46,
    padding: 4,
  },
  initial: { backgroundColor: TONES.brand.tint, borderRadius: RADII.pill },
  status: {
    alignItems: 'center',
    borderRadius: 8,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
  statusLabel: { flexShrink: 1, fontSize: 12 },
});
