import { useLocalSearchParams } from 'expo-router';

import { DeleteButton } from '../../src/components/dialogs/DeleteButton';
import { FollowUpSummaryRow } from '../../src/components/followUps/FollowUpSummaryRow';
import { RecordNotFound } from '../../src/components/layout/RecordNotFound';
import { ScreenFrame, ScrollContent } from '../../src/components/layout/ScreenFrame';
import { TitleBar } from '../../src/components/layout/TitleBar';
import { AppButton, LinkButton } from '../../src/components/ui/AppButton';
import { AppText } from '../../src/components/ui/AppText';
import { LabeledTextGroup } from '../../src/components/ui/LabeledText';
import { ListRow } from '../../src/components/ui/ListRow';
import { RowGroup } from '../../src/components/ui/ContentCard';
import { EmptyCard } from '../../src/components/ui/RowList';
import { TitledSection } from '../../src/components/ui/SectionHeading';
import { MEETING_TITLES } from '../../src/config/labels';
import { deleteMeeting } from '../../src/db/meetings.repository';
import { isMeetingUpcoming } from '../../src/domain/meetings';
import { useQuery } from '../../src/hooks/useQuery';
import { useStackNavigation } from '../../src/hooks/useStackNavigation';
import { useToday } from '../../src/hooks/useToday';
import { getMeetingDetail } from '../../src/services/meeting.service';
import { TONES } from '../../src/theme/colors';
import { formatTimestamp } from '../../src/utils/dateFormat';
import { openScreen } from '../../src/utils/navigation';

function ActionItemRow({ item, childId, today }) {
  if (item.followUp)
    return <FollowUpSummaryRow followUp={item.followUp} title={item.text} today={today} />;
  return (
    <ListRow
      aria-label={`Convert to follow-up: ${item.text}`}
      isTitleWhole
      onPress={() => openScreen('/follow-up/form', { childId, actionItemId: item.id })}
      title={item.text}
    >
      <AppText color={TONES.brand.accent} variant="label">
        Convert to follow-up
      </AppText>
    </ListRow>
  );
}

export default function MeetingDetailScreen() {
  const { meetingId } = useLocalSearchParams();
  const { goBack } = useStackNavigation();
  const today = useToday();
  const detail = useQuery(getMeetingDetail, meetingId);
  if (!detail) return <RecordNotFound />;

  const { meeting, actionItems, otherFollowUps } = detail;
  const { childId } = meeting;
  const entries = [
    ['Attendees', meeting.attendees],
    ['Concerns', meeting.concerns],
    ['Decisions', meeting.decisions],
    ['Notes', meeting.notes],
  ];

  return (
    <ScreenFrame
      footer={
        isMeetingUpcoming(meeting, today) && (
          <AppButton
            label="Prepare"
            onPress={() => openScreen('/meeting/prepare', { meetingId })}
          />
        )
      }
      header={
        <TitleBar
          onEdit={() => openScreen('/meeting/form', { childId, meetingId })}
          subtitle={formatTimestamp(meeting.dateTime)}
          title={MEETING_TITLES[meeting.type]}
        />
      }
    >
      <ScrollContent>
        {entries.some(([, text]) => text) ? (
          <LabeledTextGroup entries={entries} />
        ) : (
          <EmptyCard text="Tap Edit to add attendees, concerns, decisions and action items." />
        )}
        {actionItems.length > 0 && (
          <TitledSection title="Action items">
            <RowGroup>
              {actionItems.map((item) => (
                <ActionItemRow childId={childId} item={item} key={item.id} today={today} />
              ))}
            </RowGroup>
          </TitledSection>
        )}
        {otherFollowUps.length > 0 && (
          <TitledSection title="Follow-ups">
            <RowGroup>
              {otherFollowUps.map((followUp) => (
                <FollowUpSummaryRow followUp={followUp} key={followUp.id} today={today} />
              ))}
            </RowGroup>
          </TitledSection>
        )}
        <LinkButton
          icon="add"
          label="Add follow-up"
          onPress={() => openScreen('/follow-up/form', { childId, meetingId })}
        />
        <DeleteButton
          consequence="Its action items will be deleted too. Its follow-ups are kept."
          deleteRecord={deleteMeeting}
          id={meetingId}
          onDeleted={goBack}
          recordName="meeting"
        />
      </ScrollContent>
    </ScreenFrame>
  );
}
