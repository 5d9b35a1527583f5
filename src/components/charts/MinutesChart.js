import { StyleSheet, View } from 'react-native';

import { PALETTE, TONES } from '../../theme/colors';
import { AppText } from '../ui/AppText';
import { FlexColumn, FlexRow } from '../ui/Flex';
import { ChartLegend } from './ChartLegend';

const PLOT_HEIGHT = 96;

function PeriodBar({ totals, scale }) {
  const { deliveredMinutes, missedMinutes, plannedMinutes, isClosed } = totals;
  return (
    <View style={[styles.bar, isClosed && styles.closed]}>
      {missedMinutes > 0 && <View style={[styles.missed, { height: missedMinutes * scale }]} />}
      {deliveredMinutes > 0 && (
        <View style={[styles.delivered, { height: deliveredMinutes * scale }]} />
      )}
      {plannedMinutes > 0 && (
        <View style={[styles.planned, styles.planLine, { bottom: plannedMinutes * scale }]} />
      )}
    </View>
  );
}

/** Stacks delivered and missed minutes against the plan, one bar per entry of `periodTotals`. */
export function MinutesChart({ periodTotals, startLabel, endLabel, description }) {
  const maxMinutes = Math.max(
    1,
    ...periodTotals.map((totals) =>
      Math.max(totals.plannedMinutes, totals.deliveredMinutes + totals.missedMinutes),
    ),
  );
  const legendEntries = [
    { label: 'Delivered', symbol: <View style={[styles.symbol, styles.delivered]} /> },
    { label: 'Missed', symbol: <View style={[styles.symbol, styles.missed]} /> },
    { label: 'Planned', symbol: <View style={[styles.symbol, styles.planned]} /> },
    periodTotals.some((totals) => totals.isClosed) && {
      label: 'No school',
      symbol: <View style={[styles.symbol, styles.closed]} />,
    },
  ];
  return (
    <FlexColumn accessible aria-label={description} gap={6} role="img">
      <View style={styles.plot}>
        {periodTotals.map((totals) => (
          <PeriodBar key={totals.startDate} scale={PLOT_HEIGHT / maxMinutes} totals={totals} />
        ))}
      </View>
      <FlexRow isSpread style={periodTotals.length === 1 && styles.centered}>
        <AppText variant="small">{startLabel}</AppText>
        {periodTotals.length > 1 && <AppText variant="small">{endLabel}</AppText>}
      </FlexRow>
      <ChartLegend entries={legendEntries.filter(Boolean)} />
    </FlexColumn>
  );
}

const styles = StyleSheet.create({
  plot: {
    borderBottomColor: PALETTE.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: 8,
    height: PLOT_HEIGHT + 6,
    justifyContent: 'space-around',
    paddingHorizontal: 2,
  },
  bar: { flex: 1, gap: 1, justifyContent: 'flex-end', maxWidth: 44 },
  delivered: { backgroundColor: TONES.services.accent, borderRadius: 3 },
  missed: {
    backgroundColor: PALETTE.missedFill,
    borderColor: TONES.followUps.accent,
    borderRadius: 3,
    borderWidth: 1,
  },
  closed: { backgroundColor: PALETTE.track, borderRadius: 3 },
  planned: { backgroundColor: PALETTE.text, height: 2 },
  planLine: { left: -3, marginBottom: 1, position: 'absolute', right: -3 },
  symbol: { height: 11, width: 11 },
  centered: { justifyContent: 'center' },
});
