import { StyleSheet, View } from 'react-native';

import { FOLLOW_UP_TYPE_LABELS } from '../../config/labels';
import { describeFollowUpDate, getFollowUpState } from '../../domain/followUps';
import { describeMeeting } from '../../domain/meetings';
import { PALETTE, TONES } from '../../theme/colors';
import { CARD_STYLE, SPACING } from '../../theme/metrics';
import { getCurrentTimestamp } from '../../utils/dates';
import { openScreen } from '../../utils/navigation';
import { IconButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { FlexRow } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

function DateLabel({ followUp, today }) {
  const text = describeFollowUpDate(followUp, today);
  const state = getFollowUpState(followUp, today);
  if (state === 'completed' || followUp.dueDate > today) return text;
  const tone = state === 'overdue' ? TONES.danger : TONES.followUps;
  return (
    <AppText color={tone.figure} variant="captionStrong">
      {text}
    </AppText>
  );
}

export function FollowUpCard({ followUp, today, onToggle }) {
  const isCompleted = followUp.completedAt !== null;
  const hasUpcomingReminder =
    !isCompleted && followUp.reminderAt !== null && followUp.reminderAt > getCurrentTimestamp();
  return (
    <FlexRow gap={0} style={[CARD_STYLE, styles.card]}>
      <IconButton
        aria-checked={isCompleted}
        color={isCompleted ? TONES.goals.accent : PALETTE.subtleText}
        icon={isCompleted ? 'checkmark-circle' : 'ellipse-outline'}
        label={followUp.title}
        onPress={onToggle}
        role="checkbox"
        size={26}
        style={styles.checkbox}
      />
      <Touchable
        onPress={() => openScreen('/follow-up/form', { followUpId: followUp.id })}
        style={styles.target}
      >
        <View style={styles.text}>
          <AppText numberOfLines={3} variant="strong">
            {followUp.title}
          </AppText>
          <AppText variant="caption">
            <DateLabel followUp={followUp} today={today} /> · {FOLLOW_UP_TYPE_LABELS[followUp.type]}
          </AppText>
          {followUp.meeting && (
            <FlexRow gap={4}>
              <Icon name="link" size={14} />
              <AppText style={styles.text} variant="caption">
                {describeMeeting(followUp.meeting, today)}
              </AppText>
            </FlexRow>
          )}
        </View>
        {hasUpcomingReminder && (
          <View aria-label="Reminder set" role="img">
            <Icon name="notifications-outline" size={18} />
          </View>
        )}
      </Touchable>
    </FlexRow>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'stretch' },
  checkbox: { width: 54 },
  target: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.tight,
    paddingRight: SPACING.card,
    paddingVertical: SPACING.gap,
  },
  text: { flex: 1, gap: 1 },
});
