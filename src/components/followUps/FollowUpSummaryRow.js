import { FOLLOW_UP_STATE_LABELS, FOLLOW_UP_TYPE_LABELS } from '../../config/labels';
import { describeFollowUpDate, getFollowUpState } from '../../domain/followUps';
import { TONES } from '../../theme/colors';
import { openScreen } from '../../utils/navigation';
import { joinParts } from '../../utils/text';
import { StatusBadge } from '../ui/Badges';
import { ListRow } from '../ui/ListRow';

const STATE_STYLES = {
  pending: { icon: 'time-outline', tone: TONES.followUps },
  overdue: { icon: 'alert-circle', tone: TONES.danger },
  completed: { icon: 'checkmark', tone: TONES.goals },
};

export function FollowUpSummaryRow({ followUp, title = followUp.title, today }) {
  const state = getFollowUpState(followUp, today);
  return (
    <ListRow
      isTitleWhole
      onPress={() => openScreen('/follow-up/form', { followUpId: followUp.id })}
      status={<StatusBadge label={FOLLOW_UP_STATE_LABELS[state]} {...STATE_STYLES[state]} />}
      subtitle={joinParts(
        describeFollowUpDate(followUp, today),
        FOLLOW_UP_TYPE_LABELS[followUp.type],
      )}
      title={title}
    />
  );
}
