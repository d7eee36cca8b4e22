import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Notifier, PermissionStatus, ScheduledNotification } from '../Notifier';

const CHANNEL_ID = 'reminders';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    description: 'Tells you when a task starts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android 13 reports `denied` before its first prompt, so `canAskAgain` separates the two cases. */
function toPermissionStatus(
  permission: Notifications.NotificationPermissionsStatus,
): PermissionStatus {
  if (permission.granted) return 'granted';
  return permission.canAskAgain ? 'undetermined' : 'denied';
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  return toPermissionStatus(await Notifications.getPermissionsAsync());
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  const { id, fireAt, title, body } = notification;
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS reports a DATE trigger as an interval from an unknown instant, so `data` holds the time.
    content: { title, body, sound: true, data: { fireAtMs: fireAt.getTime() } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
}

function toScheduledNotification(
  request: Notifications.NotificationRequest,
): ScheduledNotification {
  const { title, body, data } = request.content;
  return {
    id: request.identifier,
    fireAt: new Date(Number(data?.fireAtMs)),
    title: title ?? '',
    body: body ?? '',
  };
}

export function createNotifier(): Notifier {
  // A force stop clears Android's alarms, while expo-notifications goes on listing their requests.
  let shouldRestoreAlarms = Platform.OS === 'android';

  // Without a handler, a notification that fires in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermissionStatus,
    openSystemSettings: () => Linking.openSettings(),
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,

    async requestPermission() {
      // Android 13 shows the prompt only to an app that has a channel.
      await createAndroidChannel();
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },

    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      const notifications = requests.map(toScheduledNotification);
      if (shouldRestoreAlarms) {
        shouldRestoreAlarms = false;
        await Promise.all(notifications.map(scheduleNotification));
      }
      return notifications;
    },

    async schedule(id, fireAt, title, body) {
      if ((await getPermissionStatus()) !== 'granted') return;
      await scheduleNotification({ id, fireAt, title, body });
    },

    subscribeToOpenedNotifications(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        // Native code keeps the latest response, which the next subscriber would receive again.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
