import { MISSED_REASON_LABELS, SESSION_STATUS_LABELS } from '../../config/labels';
import { TONES } from '../../theme/colors';
import { formatRelativeDate } from '../../utils/dateFormat';
import { openScreen } from '../../utils/navigation';
import { formatMinutes, joinParts } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { DateBadge, StatusBadge } from '../ui/Badges';
import { ListRow } from '../ui/ListRow';

const STATUS_STYLES = {
  delivered: { icon: 'checkmark', tone: TONES.services },
  missed: { icon: 'close', tone: TONES.followUps },
  makeup: { icon: 'refresh', tone: TONES.supports },
};

export function SessionRow({ session, today }) {
  const { id, date, minutes, status, missedReason, note } = session;
  return (
    <ListRow
      leading={<DateBadge date={date} />}
      onPress={() => openScreen('/session/form', { sessionId: id })}
      status={<StatusBadge label={SESSION_STATUS_LABELS[status]} {...STATUS_STYLES[status]} />}
      subtitle={joinParts(
        formatRelativeDate(date, today),
        status === 'missed' && MISSED_REASON_LABELS[missedReason],
      )}
      title={formatMinutes(minutes)}
    >
      {note ? (
        <AppText numberOfLines={2} variant="caption">
          {note}
        </AppText>
      ) : null}
    </ListRow>
  );
}
