import { useLocalSearchParams, useNavigation } from 'expo-router';

import { FollowUpSwipeList } from '../../src/components/followUps/FollowUpSwipeList';
import { TabFrame } from '../../src/components/layout/TabFrame';
import { AddButton } from '../../src/components/ui/AddButton';
import { CenteredMessage } from '../../src/components/ui/CenteredMessage';
import { Segments } from '../../src/components/ui/Segments';
import { AREAS } from '../../src/config/areas';
import { FOLLOW_UP_STATE_LABELS } from '../../src/config/labels';
import { useActiveChild } from '../../src/hooks/useActiveChild';
import { usePageLimit } from '../../src/hooks/usePageLimit';
import { useQuery } from '../../src/hooks/useQuery';
import { useToday } from '../../src/hooks/useToday';
import { countOpenFollowUps, listFollowUpsInState } from '../../src/services/followUp.service';
import { openScreen } from '../../src/utils/navigation';

const EMPTY_MESSAGES = {
  pending: {
    title: 'Nothing pending',
    message: 'Add an email, request or call, with the date that it is due.',
  },
  overdue: { title: 'Nothing overdue', message: 'A follow-up moves here the day after it is due.' },
  completed: {
    title: 'Nothing completed yet',
    message: 'Tap a follow-up’s circle, or swipe it left, when it is done.',
  },
};

function getSegmentLabels(counts) {
  const entries = Object.entries(FOLLOW_UP_STATE_LABELS).map(([state, label]) => [
    state,
    counts[state] > 0 ? `${label} ${counts[state]}` : label,
  ]);
  return Object.fromEntries(entries);
}

export default function FollowUpsTab() {
  // The segment is a route parameter so that Home's tiles can choose it.
  const { state = 'pending' } = useLocalSearchParams();
  const navigation = useNavigation();
  const child = useActiveChild();
  const today = useToday();
  const { limit, loadMore } = usePageLimit();
  const counts = useQuery(countOpenFollowUps, child.id, today);
  const followUps = useQuery(listFollowUpsInState, child.id, state, today, limit);

  const openForm = () => openScreen('/follow-up/form', { childId: child.id });
  const toolbar = (
    <Segments
      label="Show"
      labels={getSegmentLabels(counts)}
      onChange={(value) => navigation.setParams({ state: value })}
      value={state}
    />
  );

  return (
    <TabFrame area={AREAS.followUps} child={child} toolbar={toolbar}>
      {followUps.length === 0 ? (
        <CenteredMessage
          {...AREAS.followUps}
          {...EMPTY_MESSAGES[state]}
          actionLabel="Add follow-up"
          onAction={openForm}
        />
      ) : (
        <>
          <FollowUpSwipeList
            followUps={followUps}
            key={state}
            onEndReached={() => loadMore(followUps.length)}
            today={today}
          />
          <AddButton label="Add follow-up" onPress={openForm} />
        </>
      )}
    </TabFrame>
  );
}
