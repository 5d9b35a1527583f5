import { GoalRow } from '../../src/components/goals/GoalRow';
import { TabFrame } from '../../src/components/layout/TabFrame';
import { AddButton } from '../../src/components/ui/AddButton';
import { CenteredMessage } from '../../src/components/ui/CenteredMessage';
import { RowList } from '../../src/components/ui/RowList';
import { AREAS } from '../../src/config/areas';
import { useActiveChild } from '../../src/hooks/useActiveChild';
import { usePageLimit } from '../../src/hooks/usePageLimit';
import { useQuery } from '../../src/hooks/useQuery';
import { useToday } from '../../src/hooks/useToday';
import { getGoalsOverview } from '../../src/services/goal.service';
import { openScreen } from '../../src/utils/navigation';

export default function GoalsTab() {
  const child = useActiveChild();
  const today = useToday();
  const { limit, loadMore } = usePageLimit();
  const { activeGoals, closedGoals } = useQuery(getGoalsOverview, child.id, limit);

  const openForm = () => openScreen('/goal/form', { childId: child.id });
  const renderRow = (goal) => <GoalRow goal={goal} today={today} />;
  const sections = [
    { title: 'Active goals', data: activeGoals, emptyText: 'No active goals.', renderRow },
    { title: 'Met and discontinued', data: closedGoals, renderRow },
  ];

  return (
    <TabFrame area={AREAS.goals} child={child}>
      {activeGoals.length + closedGoals.length === 0 ? (
        <CenteredMessage
          {...AREAS.goals}
          actionLabel="Add goal"
          message="Copy each goal from the IEP, then add a note when you hear or see how it is going."
          onAction={openForm}
          title="No goals yet"
        />
      ) : (
        <>
          <RowList onEndReached={() => loadMore(closedGoals.length)} sections={sections} />
          <AddButton label="Add goal" onPress={openForm} />
        </>
      )}
    </TabFrame>
  );
}
