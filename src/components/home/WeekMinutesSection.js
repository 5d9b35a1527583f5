import { StyleSheet } from 'react-native';

import { AREAS } from '../../config/areas';
import { getPeriod } from '../../domain/periods';
import { describePercentage } from '../../domain/serviceDescriptions';
import { TONES } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { formatRange } from '../../utils/dateFormat';
import { openScreen } from '../../utils/navigation';
import { formatMinutes, formatDecimal, joinParts } from '../../utils/text';
import { MinutesBar } from '../services/MinutesBar';
import { IconButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { ListRow, NavigationRow } from '../ui/ListRow';
import { RowGroup } from '../ui/ContentCard';
import { TitledSection } from '../ui/SectionHeading';

function describeProgress({ plan, totals }) {
  const isUnlogged =
    totals.plannedMinutes > 0 && totals.deliveredMinutes + totals.missedMinutes === 0;
  return joinParts(
    isUnlogged ? 'Nothing logged' : describePercentage(totals),
    totals.isEstimate &&
      totals.plannedMinutes > 0 &&
      `estimate of ${formatDecimal(plan.plannedMinutes)} a month`,
  );
}

function WeekMinutesRow({ entry }) {
  const { service, totals } = entry;
  const params = { serviceId: service.id };
  return (
    <ListRow
      accessory={
        <IconButton
          color={TONES.services.accent}
          icon="add"
          label={`Log a session of ${service.name}`}
          onPress={() => openScreen('/session/form', params)}
          style={styles.logButton}
        />
      }
      onPress={() => openScreen('/service/detail', params)}
      status={
        <AppText color={TONES.services.figure} variant="strong">
          {formatDecimal(totals.deliveredMinutes)}/{formatMinutes(totals.plannedMinutes)}
        </AppText>
      }
      title={service.name}
    >
      <MinutesBar totals={totals} />
      <AppText variant="caption">
        {describeProgress(entry)}
        {totals.missedMinutes > 0 && (
          <AppText color={TONES.followUps.figure} variant="captionStrong">
            {' '}
            · {formatDecimal(totals.missedMinutes)} missed
          </AppText>
        )}
      </AppText>
    </ListRow>
  );
}

export function WeekMinutesSection({ childId, entries, today }) {
  return (
    <TitledSection
      accessory={
        <AppText variant="caption">{formatRange(getPeriod('week', today), today)}</AppText>
      }
      title="Minutes this week"
    >
      <RowGroup>
        {entries.map((entry) => (
          <WeekMinutesRow entry={entry} key={entry.service.id} />
        ))}
        {entries.length === 0 && (
          <NavigationRow
            icon={AREAS.services.icon}
            onPress={() => openScreen('/service/form', { childId })}
            subtitle="Enter the minutes that the IEP lists."
            title="Add a service"
            tone={TONES.services}
          />
        )}
      </RowGroup>
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  logButton: {
    backgroundColor: TONES.services.tint,
    borderColor: TONES.services.outline,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
