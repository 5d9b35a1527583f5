import { describeGoalChange, describeGoalTarget } from '../../domain/goalProgress';
import { describeCoverage } from '../../domain/meetings';
import { describeBalanceCaveats, describePercentage } from '../../domain/serviceDescriptions';
import { TONES } from '../../theme/colors';
import { formatRange } from '../../utils/dateFormat';
import { openScreen } from '../../utils/navigation';
import { formatMinutes, formatDecimal, joinParts } from '../../utils/text';
import { FollowUpSummaryRow } from '../followUps/FollowUpSummaryRow';
import { RatingBadge } from '../goals/RatingBadge';
import { MinutesBar } from '../services/MinutesBar';
import { AppText } from '../ui/AppText';
import { FlexColumn } from '../ui/Flex';
import { InlineNotice } from '../ui/InlineNotice';
import { ListRow } from '../ui/ListRow';
import { ContentCard, RowGroup } from '../ui/ContentCard';
import { EmptyCard } from '../ui/RowList';
import { TitledSection } from '../ui/SectionHeading';

function RowSection({ title, emptyText, rows }) {
  return (
    <TitledSection title={title}>
      {rows.length > 0 ? <RowGroup>{rows}</RowGroup> : <EmptyCard text={emptyText} />}
    </TitledSection>
  );
}

function BalanceRow({ service, balance, today }) {
  const openService = () => openScreen('/service/detail', { serviceId: service.id });
  if (!balance)
    return <ListRow onPress={openService} subtitle="Nothing to count yet" title={service.name} />;

  const caveats = describeBalanceCaveats(service, balance);
  return (
    <ListRow
      onPress={openService}
      status={
        <AppText color={TONES.services.figure} variant="strong">
          {describePercentage(balance)}
        </AppText>
      }
      subtitle={joinParts(
        `${formatDecimal(balance.deliveredMinutes)} of ${formatMinutes(balance.plannedMinutes)}`,
        formatRange(balance, today),
      )}
      title={service.name}
    >
      <MinutesBar totals={{ ...balance, missedMinutes: balance.outstandingMinutes }} />
      <AppText variant="caption">
        {formatDecimal(balance.missedMinutes)} missed · {formatDecimal(balance.outstandingMinutes)}{' '}
        not made up · {formatDecimal(balance.unaccountedMinutes)} not accounted for
      </AppText>
      {caveats ? <AppText variant="caption">{caveats}</AppText> : null}
    </ListRow>
  );
}

function GoalChangeRow({ goal, change }) {
  return (
    <ListRow
      onPress={() => openScreen('/goal/detail', { goalId: goal.id })}
      status={change.laterNote && <RatingBadge rating={change.laterNote.rating} />}
      subtitle={describeGoalTarget(goal)}
      title={goal.area}
    >
      <AppText>{describeGoalChange(goal, change)}</AppText>
    </ListRow>
  );
}

export function PreparationSections({ preparation, today }) {
  const { previousMeeting, services, goals, followUps } = preparation;
  return (
    <FlexColumn>
      <InlineNotice icon="calendar" message={describeCoverage(preparation)} tone={TONES.meetings} />
      <RowSection
        emptyText="No services in these dates."
        rows={services.map((entry) => (
          <BalanceRow key={entry.service.id} today={today} {...entry} />
        ))}
        title="Service minutes"
      />
      <RowSection
        emptyText="No active goals."
        rows={goals.map((entry) => (
          <GoalChangeRow key={entry.goal.id} {...entry} />
        ))}
        title="Goals"
      />
      {previousMeeting && (
        <TitledSection title="Decisions at the previous meeting">
          {previousMeeting.decisions ? (
            <ContentCard>
              <AppText selectable>{previousMeeting.decisions}</AppText>
            </ContentCard>
          ) : (
            <EmptyCard text="None recorded." />
          )}
        </TitledSection>
      )}
      <RowSection
        emptyText="No open follow-ups."
        rows={followUps.map((followUp) => (
          <FollowUpSummaryRow followUp={followUp} key={followUp.id} today={today} />
        ))}
        title="Open follow-ups"
      />
    </FlexColumn>
  );
}
