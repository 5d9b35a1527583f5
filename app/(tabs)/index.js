import { GoalRow } from '../../src/components/goals/GoalRow';
import { FollowUpCounts } from '../../src/components/home/FollowUpCounts';
import { HomeHeader } from '../../src/components/home/HomeHeader';
import { HomeNotices } from '../../src/components/home/HomeNotices';
import { NextMeetingCard } from '../../src/components/home/NextMeetingCard';
import { WeekMinutesSection } from '../../src/components/home/WeekMinutesSection';
import { ScreenFrame, ScrollContent } from '../../src/components/layout/ScreenFrame';
import { NavigationRow } from '../../src/components/ui/ListRow';
import { RowGroup } from '../../src/components/ui/ContentCard';
import { TitledSection } from '../../src/components/ui/SectionHeading';
import { AREAS } from '../../src/config/areas';
import { useActiveChild } from '../../src/hooks/useActiveChild';
import { useQuery } from '../../src/hooks/useQuery';
import { useToday } from '../../src/hooks/useToday';
import { getHomeData } from '../../src/services/home.service';
import { openTab } from '../../src/utils/navigation';

export default function HomeTab() {
  const child = useActiveChild();
  const today = useToday();
  const home = useQuery(getHomeData, child, today);

  return (
    <ScreenFrame header={<HomeHeader child={child} />} isTab>
      <ScrollContent>
        <HomeNotices
          child={child}
          draftKeys={home.draftKeys}
          shouldPromptBackup={home.shouldPromptBackup}
          today={today}
        />
        <FollowUpCounts counts={home.followUpCounts} />
        <NextMeetingCard childId={child.id} meeting={home.nextMeeting} today={today} />
        <WeekMinutesSection childId={child.id} entries={home.serviceEntries} today={today} />
        <TitledSection title="Latest progress">
          <RowGroup>
            {home.latestGoal ? (
              <GoalRow goal={home.latestGoal} isCompact today={today} />
            ) : (
              <NavigationRow
                icon={AREAS.goals.icon}
                onPress={() => openTab('/goals')}
                subtitle="Add a goal, then note how it is going."
                title="No progress notes yet"
                tone={AREAS.goals.tone}
              />
            )}
          </RowGroup>
        </TitledSection>
      </ScrollContent>
    </ScreenFrame>
  );
}
