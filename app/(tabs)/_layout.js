import { Tabs } from 'expo-router/js-tabs';

import { MainTabBar } from '../../src/components/layout/MainTabBar';
import { FirstChildScreen } from '../../src/components/welcome/FirstChildScreen';
import { WelcomeScreen } from '../../src/components/welcome/WelcomeScreen';
import { AREAS } from '../../src/config/areas';
import { getSettings } from '../../src/db/settings.repository';
import { useActiveChild } from '../../src/hooks/useActiveChild';
import { useQuery } from '../../src/hooks/useQuery';

const TAB_OPTIONS = { headerShown: false };

export default function TabsLayout() {
  const { disclaimerAccepted } = useQuery(getSettings);
  const child = useActiveChild();
  if (!disclaimerAccepted) return <WelcomeScreen />;
  if (!child) return <FirstChildScreen />;

  return (
    <Tabs
      screenOptions={TAB_OPTIONS}
      tabBar={(props) => <MainTabBar {...props} childId={child.id} />}
    >
      {Object.values(AREAS).map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
