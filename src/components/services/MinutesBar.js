import { StyleSheet, View } from 'react-native';

import { PALETTE, TONES } from '../../theme/colors';

/** Delivered and missed minutes as shares of the plan. The text beside it gives the figures. */
export function MinutesBar({ totals }) {
  const { deliveredMinutes, missedMinutes, plannedMinutes } = totals;
  const remainingMinutes = Math.max(0, plannedMinutes - deliveredMinutes - missedMinutes);
  return (
    <View aria-hidden style={styles.track}>
      {deliveredMinutes > 0 && <View style={[styles.delivered, { flex: deliveredMinutes }]} />}
      {missedMinutes > 0 && <View style={[styles.missed, { flex: missedMinutes }]} />}
      {remainingMinutes > 0 && <View style={{ flex: remainingMinutes }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: PALETTE.border,
    borderRadius: 4,
    flexDirection: 'row',
    gap: 2,
    height: 8,
    overflow: 'hidden',
  },
  delivered: { backgroundColor: TONES.services.accent },
  missed: { backgroundColor: PALETTE.missedBar },
});
