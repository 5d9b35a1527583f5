import { StyleSheet, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';

import { useDependencies } from '../../hooks/useDependencies';
import { setFollowUpCompletedAt } from '../../services/followUp.service';
import { PALETTE, TONES } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { attemptWrite } from '../../utils/attemptWrite';
import { getCurrentTimestamp } from '../../utils/dates';
import { showToast } from '../../utils/toast';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { VIRTUAL_LIST_PROPS } from '../ui/RowList';
import { FollowUpCard } from './FollowUpCard';

const ACTION_WIDTH = 92;
const DIRECTION_THRESHOLD = 10;

// Hidden from screen readers, which use the checkbox in the row.
function SwipeAction({ isCompleted }) {
  const tone = isCompleted ? TONES.brand : TONES.goals;
  return (
    <View aria-hidden style={[styles.background, { backgroundColor: tone.accent }]}>
      <View style={styles.action}>
        <Icon
          color={PALETTE.inverseText}
          name={isCompleted ? 'arrow-undo' : 'checkmark-circle'}
          size={22}
        />
        <AppText allowFontScaling={false} color={PALETTE.inverseText} variant="captionStrong">
          {isCompleted ? 'Reopen' : 'Complete'}
        </AppText>
      </View>
    </View>
  );
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

export function FollowUpSwipeList({ followUps, today, onEndReached }) {
  const dependencies = useDependencies();

  function toggleCompletion({ id, completedAt }) {
    const writeCompletedAt = (value) =>
      attemptWrite(() => setFollowUpCompletedAt(dependencies, id, value));
    if (!writeCompletedAt(completedAt ? null : getCurrentTimestamp())) return;
    dependencies.haptics.playLightImpact();
    showToast(completedAt ? 'Follow-up reopened' : 'Follow-up completed', () =>
      writeCompletedAt(completedAt),
    );
  }

  return (
    <SwipeListView
      {...VIRTUAL_LIST_PROPS}
      closeOnRowPress={false}
      data={followUps}
      directionalDistanceChangeThreshold={DIRECTION_THRESHOLD}
      disableRightSwipe
      ItemSeparatorComponent={RowSeparator}
      keyExtractor={(followUp) => followUp.id}
      onEndReached={onEndReached}
      onRightAction={(id) => toggleCompletion(followUps.find((followUp) => followUp.id === id))}
      recalculateHiddenLayout
      renderHiddenItem={({ item }) => <SwipeAction isCompleted={item.completedAt !== null} />}
      renderItem={({ item }) => (
        <FollowUpCard followUp={item} onToggle={() => toggleCompletion(item)} today={today} />
      )}
      rightActivationValue={-ACTION_WIDTH}
      useNativeDriver={false}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    alignItems: 'flex-end',
    borderRadius: RADII.card,
    flex: 1,
    justifyContent: 'center',
    margin: 1,
  },
  action: { alignItems: 'center', width: ACTION_WIDTH },
  separator: { height: SPACING.gap },
});
