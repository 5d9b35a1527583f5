import { StyleSheet, View } from 'react-native';

import { describePercentage, describePlan } from '../../domain/serviceDescriptions';
import { isServiceEnded } from '../../domain/servicePlans';
import { PALETTE, TONES } from '../../theme/colors';
import { CARD_STYLE, SPACING } from '../../theme/metrics';
import { formatShortDate } from '../../utils/dateFormat';
import { openScreen } from '../../utils/navigation';
import { formatMinutes, formatDecimal, joinParts } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { StatusBadge } from '../ui/Badges';
import { FlexColumn, FlexRow } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { MinutesBar } from './MinutesBar';

function describeDates(service, today) {
  if (isServiceEnded(service, today))
    return service.endDate ? `Ended ${formatShortDate(service.endDate, today)}` : 'Ended';
  if (service.startDate > today) return `Starts ${formatShortDate(service.startDate, today)}`;
  return !service.active && `Ends ${formatShortDate(service.endDate, today)}`;
}

function PeriodFigures({ totals }) {
  return (
    <FlexColumn gap={6}>
      <FlexRow isSpread>
        <AppText color={PALETTE.secondaryText} style={styles.total}>
          <AppText color={TONES.services.figure} variant="figure">
            {formatDecimal(totals.deliveredMinutes)}
          </AppText>
          /{formatMinutes(totals.plannedMinutes)} ({describePercentage(totals)})
        </AppText>
        {totals.missedMinutes > 0 && (
          <StatusBadge
            icon="close"
            label={`${formatDecimal(totals.missedMinutes)} missed`}
            tone={TONES.followUps}
          />
        )}
      </FlexRow>
      <MinutesBar totals={totals} />
    </FlexColumn>
  );
}

export function ServiceCard({ entry, periodType, today }) {
  const { service, plan, totals } = entry;
  const hasEstimate = totals?.isEstimate && totals.plannedMinutes > 0;
  const detail = hasEstimate
    ? `estimated ${formatDecimal(totals.plannedMinutes)} a ${periodType}`
    : service.setting;
  return (
    <Touchable
      onPress={() => openScreen('/service/detail', { serviceId: service.id })}
      style={[CARD_STYLE, styles.card]}
    >
      <FlexRow>
        <View style={styles.text}>
          <AppText numberOfLines={3} variant="heading">
            {service.name}
          </AppText>
          <AppText numberOfLines={3} variant="caption">
            {joinParts(describePlan(plan), detail, describeDates(service, today))}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} />
      </FlexRow>
      {totals && <PeriodFigures totals={totals} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tight, marginBottom: SPACING.gap, padding: SPACING.card },
  text: { flex: 1 },
  total: { flexShrink: 1, lineHeight: 30 },
});
