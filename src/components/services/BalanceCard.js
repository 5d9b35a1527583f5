import { StyleSheet } from 'react-native';

import { BALANCE_LABELS } from '../../config/labels';
import {
  describeAllDatesOutstanding,
  describeInferredStart,
  describeMissedReason,
  describePercentage,
} from '../../domain/serviceDescriptions';
import { TONES } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { formatRange } from '../../utils/dateFormat';
import { openScreen } from '../../utils/navigation';
import { formatMinutes, formatNumber } from '../../utils/text';
import { LinkButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Figure } from '../ui/Figure';
import { Column, Row } from '../ui/Flex';
import { Panel } from '../ui/Panel';

const HEADLINE_KEYS = ['deliveredMinutes', 'plannedMinutes', 'missedMinutes', 'makeupMinutes'];

export function BalanceCard({ serviceId, balance, today }) {
  const { percentage, outstandingMinutes, unaccountedMinutes, inferredStartDate } = balance;
  const allDatesNote = describeAllDatesOutstanding(balance);
  return (
    <Panel style={styles.card} tone={TONES.services}>
      <Row gap={SPACING.gap} isSpread>
        {HEADLINE_KEYS.map((key) => (
          <Figure
            key={key}
            label={BALANCE_LABELS[key]}
            tone={TONES.services}
            value={balance[key]}
          />
        ))}
      </Row>
      <Column gap={2}>
        <AppText variant="caption">
          <AppText color={TONES.services.figure} variant="captionStrong">
            {describePercentage(balance)}
            {percentage !== null && ' delivered'}
          </AppText>
          {` · ${formatNumber(outstandingMinutes)} not made up · ${formatNumber(unaccountedMinutes)} not accounted for`}
        </AppText>
        <AppText variant="caption">
          Minutes counted {formatRange(balance, today)}. {allDatesNote}
        </AppText>
        {inferredStartDate >= balance.startDate && (
          <AppText variant="caption">{describeInferredStart(inferredStartDate)}</AppText>
        )}
        <Row isSpread style={styles.links}>
          <LinkButton label="How it’s counted" onPress={() => openScreen('/service/counting')} />
          {inferredStartDate >= balance.startDate && (
            <LinkButton
              label="Set a start date"
              onPress={() => openScreen('/service/form', { serviceId })}
            />
          )}
        </Row>
      </Column>
    </Panel>
  );
}

export function MissedReasonsCard({ balance }) {
  return (
    <Panel style={styles.reasons}>
      <AppText role="heading" variant="overline">
        Missed, by reason
      </AppText>
      {balance.missedMinutesByReason.map(({ reason, minutes }) => (
        <Row accessible isSpread key={reason ?? 'none'} role="summary">
          <AppText>{describeMissedReason(reason)}</AppText>
          <AppText color={TONES.followUps.figure} variant="strong">
            {formatMinutes(minutes)}
          </AppText>
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tight, paddingBottom: 2, paddingTop: 10 },
  links: { marginTop: -4 },
  reasons: { gap: 6 },
});
