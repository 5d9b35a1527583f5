import { ScrollContent } from '../../src/components/layout/ScreenFrame';
import { TabFrame } from '../../src/components/layout/TabFrame';
import { NavigationRow } from '../../src/components/ui/ListRow';
import { RowGroup } from '../../src/components/ui/ContentCard';
import { AREAS } from '../../src/config/areas';
import { useActiveChild } from '../../src/hooks/useActiveChild';
import { TONES } from '../../src/theme/colors';
import { openScreen } from '../../src/utils/navigation';

export default function MoreTab() {
  const child = useActiveChild();
  const params = { childId: child.id };
  return (
    <TabFrame area={AREAS.more} child={child}>
      <ScrollContent>
        <RowGroup>
          <NavigationRow
            icon="search"
            onPress={() => openScreen('/search', params)}
            subtitle="Find anything you wrote down"
            title="Search"
            tone={TONES.brand}
          />
          <NavigationRow
            icon="document-text"
            onPress={() => openScreen('/export', params)}
            subtitle="PDF summary, backup and import"
            title="Export"
            tone={TONES.brand}
          />
        </RowGroup>
        <RowGroup>
          <NavigationRow
            icon="calendar"
            onPress={() => openScreen('/calendar', params)}
            subtitle="School years and days with no school"
            title="School calendar"
            tone={TONES.services}
          />
          <NavigationRow
            icon="person"
            onPress={() => openScreen('/child/form', params)}
            subtitle="Name, school, grade and notes"
            title="Child profile"
            tone={TONES.supports}
          />
        </RowGroup>
        <RowGroup>
          <NavigationRow
            icon="settings"
            onPress={() => openScreen('/settings')}
            subtitle="Lock, reminders and privacy"
            title="Settings"
          />
        </RowGroup>
      </ScrollContent>
    </TabFrame>
  );
}
