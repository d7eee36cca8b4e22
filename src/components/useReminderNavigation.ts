import { useEffect } from 'react';

import { FINAL_NOTICE_ID } from '@/lib/reminders/notifications';
import { useServices } from '@/store/hooks';

import { openCheckIn } from './navigation';

function handleOpenedNotification(notificationId: string): void {
  if (notificationId !== FINAL_NOTICE_ID) openCheckIn(notificationId);
}

/** Opens the Check-in of each reminder that the user taps. */
export function useReminderNavigation(): void {
  const { notifier } = useServices();
  useEffect(() => notifier.subscribeToOpenedNotifications(handleOpenedNotification), [notifier]);
}
