import { AREAS } from '../../config/areas';
import { MEETING_TITLES } from '../../config/labels';
import { listMeetings } from '../../db/meetings.repository';
import { isMeetingUpcoming } from '../../domain/meetings';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { TONES } from '../../theme/colors';
import { formatTimestamp } from '../../utils/dateFormat';
import { toDateString } from '../../utils/dates';
import { openScreen } from '../../utils/navigation';
import { AddButton } from '../ui/AddButton';
import { AppText } from '../ui/AppText';
import { DateBadge } from '../ui/Badges';
import { CenteredMessage } from '../ui/CenteredMessage';
import { ListRow } from '../ui/ListRow';
import { RowList } from '../ui/RowList';

function MeetingRow({ meeting, tone }) {
  const preview = meeting.decisions ?? meeting.concerns;
  return (
    <ListRow
      hasChevron
      leading={<DateBadge date={toDateString(meeting.dateTime)} tone={tone} />}
      onPress={() => openScreen('/meeting/detail', { meetingId: meeting.id })}
      subtitle={formatTimestamp(meeting.dateTime)}
      title={MEETING_TITLES[meeting.type]}
    >
      {preview ? (
        <AppText numberOfLines={2} variant="caption">
          {preview}
        </AppText>
      ) : null}
    </ListRow>
  );
}

export function MeetingList({ childId }) {
  const today = useToday();
  const { limit, loadMore } = usePageLimit();
  const meetings = useQuery(listMeetings, childId, limit);
  const openForm = () => openScreen('/meeting/form', { childId });

  if (meetings.length === 0) {
    return (
      <CenteredMessage
        {...AREAS.meetings}
        actionLabel="Add meeting"
        message="Write down your concerns before a meeting, and what was decided after it."
        onAction={openForm}
        title="No meetings yet"
      />
    );
  }

  const sections = [
    {
      title: 'Upcoming',
      data: meetings.filter((meeting) => isMeetingUpcoming(meeting, today)),
      renderRow: (meeting) => <MeetingRow meeting={meeting} tone={TONES.meetings} />,
    },
    {
      title: 'Past',
      data: meetings.filter((meeting) => !isMeetingUpcoming(meeting, today)),
      renderRow: (meeting) => <MeetingRow meeting={meeting} />,
    },
  ];
  return (
    <>
      <RowList onEndReached={() => loadMore(meetings.length)} sections={sections} />
      <AddButton label="Add meeting" onPress={openForm} />
    </>
  );
}
