import { StyleSheet } from 'react-native';

import { BALANCE_LABELS } from '../../config/labels';
import {
  describeBalanceCaveats,
  describeInferredStart,
  describeMissedReason,
  describePercentage,
} from '../../domain/serviceDescriptions';
import { TONES } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { formatRange } from '../../utils/dateFormat';
import { openScreen } from '../../utils/navigation';
import { formatDecimal, joinParts } from '../../utils/text';
import { LinkButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { KeyFigure } from '../ui/KeyFigure';
import { FlexColumn, FlexRow } from '../ui/Flex';
import { ContentCard } from '../ui/ContentCard';

const HEADLINE_KEYS = ['deliveredMinutes', 'plannedMinutes', 'missedMinutes', 'makeupMinutes'];

export function BalanceCard({ service, balance, today }) {
  const {
    percentage,
    outstandingMinutes,
    unaccountedMinutes,
    missedMinutesByReason,
    inferredStartDate,
  } = balance;
  const isStartInferred = inferredStartDate !== null && inferredStartDate >= balance.startDate;
  const caveats = describeBalanceCaveats(service, balance);
  return (
    <ContentCard style={styles.card} tone={TONES.services}>
      <FlexRow gap={SPACING.gap} isSpread>
        {HEADLINE_KEYS.map((key) => (
          <KeyFigure
            key={key}
            label={BALANCE_LABELS[key]}
            tone={TONES.services}
            value={balance[key]}
          />
        ))}
      </FlexRow>
      <FlexColumn gap={2}>
        <AppText variant="caption">
          <AppText color={TONES.services.figure} variant="captionStrong">
            {describePercentage(balance)}
            {percentage !== null && ' delivered'}
          </AppText>
          {` · ${formatDecimal(outstandingMinutes)} not made up · ${formatDecimal(unaccountedMinutes)} not accounted for`}
        </AppText>
        {missedMinutesByReason.length > 0 && (
          <AppText variant="caption">
            <AppText color={TONES.followUps.figure} variant="captionStrong">
              Missed:{' '}
            </AppText>
            {joinParts(
              ...missedMinutesByReason.map(
                ({ reason, minutes }) =>
                  `${describeMissedReason(reason)} ${formatDecimal(minutes)}`,
              ),
            )}
          </AppText>
        )}
        <AppText variant="caption">
          Minutes counted {formatRange(balance, today)}. {caveats}
        </AppText>
        {isStartInferred && (
          <AppText variant="caption">{describeInferredStart(inferredStartDate)}</AppText>
        )}
        <FlexRow isSpread style={styles.links}>
          <LinkButton label="How it’s counted" onPress={() => openScreen('/service/counting')} />
          {isStartInferred && (
            <LinkButton
              label="Set a start date"
              onPress={() => openScreen('/service/form', { serviceId: service.id })}
            />
          )}
        </FlexRow>
      </FlexColumn>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tight, paddingBottom: 2, paddingTop: 10 },
  links: { marginTop: -4 },
});
