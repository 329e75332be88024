import { Tabs } from 'expo-router';
import { FloatingTabs, TAB_ICONS } from '@/components/shell/FloatingTabs';

export default function TabLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <FloatingTabs {...bar} />}>
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
