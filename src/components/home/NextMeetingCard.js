import { StyleSheet } from 'react-native';

import { AREAS } from '../../config/areas';
import { MEETING_TITLES } from '../../config/labels';
import { TONES } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { formatTimestampTime, formatWeekday, getRelativeDayLabel } from '../../utils/dateFormat';
import { countDaysBetween, toDateString } from '../../utils/dates';
import { openScreen } from '../../utils/navigation';
import { formatCount } from '../../utils/text';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { DateBadge } from '../ui/Badges';
import { ListRow, NavigationRow } from '../ui/ListRow';
import { RowGroup } from '../ui/ContentCard';

function NextMeetingRow({ meeting, today }) {
  const date = toDateString(meeting.dateTime);
  const distance =
    getRelativeDayLabel(date, today) ?? `in ${formatCount(countDaysBetween(today, date), 'day')}`;
  return (
    <ListRow
      accessory={
        <AppButton
          label="Prepare"
          onPress={() => openScreen('/meeting/prepare', { meetingId: meeting.id })}
          style={styles.prepareButton}
          tone={TONES.meetings}
          variant="outlined"
        />
      }
      leading={<DateBadge date={date} tone={TONES.meetings} />}
      onPress={() => openScreen('/meeting/detail', { meetingId: meeting.id })}
      overline={
        <AppText color={TONES.meetings.figure} style={styles.overline} variant="overline">
          Next meeting · {distance}
        </AppText>
      }
      subtitle={`${formatWeekday(date)}, ${formatTimestampTime(meeting.dateTime)}`}
      title={MEETING_TITLES[meeting.type]}
    />
  );
}

export function NextMeetingCard({ childId, meeting, today }) {
  return (
    <RowGroup tone={TONES.meetings}>
      {meeting ? (
        <NextMeetingRow meeting={meeting} today={today} />
      ) : (
        <NavigationRow
          icon={AREAS.meetings.icon}
          onPress={() => openScreen('/meeting/form', { childId })}
          subtitle="Add the next one to prepare for it."
          title="No upcoming meeting"
          tone={TONES.meetings}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  overline: { letterSpacing: 0.2 },
  prepareButton: { paddingHorizontal: SPACING.gap },
});
