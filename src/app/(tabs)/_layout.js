import { Tabs } from 'expo-router/js-tabs';
import { useOnboarding } from '../../api/screens/settings.js';
import { Onboarding } from '../../components/onboarding/Onboarding.js';
import { InTabs } from '../../components/ui/Messages.js';
import { TabBar } from '../../components/ui/TabBar.js';

const TABS = [
  { name: 'index', title: 'Map', icon: 'map' },
  { name: 'nearby', title: 'Nearby', icon: 'navigate' },
  { name: 'favorites', title: 'Favorites', icon: 'star' },
  { name: 'week', title: 'Week', icon: 'play-circle' },
  { name: 'logbook', title: 'Logbook', icon: 'book' },
];

const renderTabBar = ({ state, navigation, insets }) => (
  <TabBar
    tabs={TABS}
    current={state.routes[state.index].name}
    bottomInset={insets.bottom}
    onSelect={navigation.navigate}
  />
);

export default function TabsLayout() {
  const { showing, finish } = useOnboarding();
  if (showing) return <Onboarding onFinish={finish} />;
  return (
    <InTabs value>
      <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {TABS.map(({ name, title }) => (
          <Tabs.Screen key={name} name={name} options={{ title }} />
        ))}
      </Tabs>
    </InTabs>
  );
}
