import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '../ui';

export function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="chits" />
      <Tabs.Screen name="explore" />
      <Tabs.Screen name="auctions" />
      <Tabs.Screen name="more" />
    </Tabs>
  );
}
