import { AREAS } from '../../config/areas';
import { GOAL_STATUS_LABELS } from '../../config/labels';
import { formatMeasurement } from '../../domain/goalProgress';
import { TONES } from '../../theme/colors';
import { formatShortDate } from '../../utils/dateFormat';
import { openScreen } from '../../utils/navigation';
import { joinParts } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/Badges';
import { ListRow } from '../ui/ListRow';
import { RatingBadge } from './RatingBadge';

function describeLatestNote({ latestNote, unit }, today) {
  if (!latestNote) return 'No progress notes yet';
  return joinParts(
    formatShortDate(latestNote.date, today),
    formatMeasurement(latestNote.measuredValue, unit),
  );
}

/** `goal` includes its `latestNote`. `isCompact` shows an icon in place of the goal's text. */
export function GoalRow({ goal, today, isCompact = false }) {
  return (
    <ListRow
      leading={isCompact && <IconBadge icon={AREAS.goals.icon} tone={TONES.goals} />}
      onPress={() => openScreen('/goal/detail', { goalId: goal.id })}
      status={goal.latestNote && <RatingBadge rating={goal.latestNote.rating} />}
      subtitle={joinParts(
        goal.status !== 'active' && GOAL_STATUS_LABELS[goal.status],
        describeLatestNote(goal, today),
      )}
      title={goal.area}
    >
      {!isCompact && <AppText numberOfLines={2}>{goal.text}</AppText>}
    </ListRow>
  );
}
