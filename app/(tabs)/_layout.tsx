import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useDeferredValue } from 'react';

import { TabBar } from '@/components/TabBar';
import { useReminderNavigation } from '@/components/useReminderNavigation';
import { useCheckInDraftRecovery } from '@/store/useCheckInDraftRecovery';

export default function TabsLayout(): ReactNode {
  // Goals is cheap to keep current, so it mounts before its first visit, but after the Timetable.
  const isFirstRender = useDeferredValue(false, true);
  useReminderNavigation();
  useCheckInDraftRecovery();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="goals" options={{ lazy: isFirstRender }} />
    </Tabs>
  );
}
