import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/TabBar';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      {/* Goals is cheap to keep current, so it is ready before its first visit. */}
      <Tabs.Screen name="goals" options={{ lazy: false }} />
    </Tabs>
  );
}
