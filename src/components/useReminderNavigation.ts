import { router } from 'expo-router';
import { useEffect } from 'react';

import { FINAL_NOTICE_ID } from '@/lib/reminders/notifications';
import { useServices } from '@/store/hooks';

function openCheckIn(notificationId: string): void {
  if (notificationId === FINAL_NOTICE_ID) return;
  router.navigate({
    pathname: '/check-in/[occurrenceId]',
    params: { occurrenceId: notificationId },
  });
}

/** Opens the Check-in of each reminder that the user taps. */
export function useReminderNavigation(): void {
  const { notifier } = useServices();
  useEffect(() => notifier.subscribeToOpenedNotifications(openCheckIn), [notifier]);
}
