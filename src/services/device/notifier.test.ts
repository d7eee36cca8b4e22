import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  // The package index needs an Android module that jest-expo lacks, so only the enums are real.
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';

const FIRE_AT = new Date('2027-02-01T09:00');
const REQUEST = {
  identifier: 'first',
  content: { title: 'Title', body: 'Body', data: { fireAtMs: FIRE_AT.getTime() } },
} as unknown as Notifications.NotificationRequest;
const RESPONSE = { notification: { request: REQUEST } } as Notifications.NotificationResponse;

function mockPermission(granted: boolean, canAskAgain: boolean) {
  const status = granted ? 'granted' : 'denied';
  const permission = {
    status,
    granted,
    canAskAgain,
  } as Notifications.NotificationPermissionsStatus;
  library.getPermissionsAsync.mockResolvedValue(permission);
  return permission;
}

beforeEach(() => {
  jest.resetAllMocks();
  mockPermission(true, true);
  library.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);
});

it.each([
  ['granted', true, true],
  ['undetermined', false, true],
  ['denied', false, false],
])(
  'returns %s when granted is %s and canAskAgain is %s',
  async (expected, granted, canAskAgain) => {
    mockPermission(granted, canAskAgain);

    expect(await createNotifier().getPermissionStatus()).toBe(expected);
  },
);

it('creates the channel before the prompt, on Android only', async () => {
  let channelCountAtPrompt;
  library.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = library.setNotificationChannelAsync.mock.calls.length;
    return mockPermission(true, true);
  });

  await createNotifier().requestPermission();

  expect(channelCountAtPrompt).toBe(isAndroid ? 1 : 0);
});

it('shows a notification that fires in the foreground', async () => {
  createNotifier();

  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  expect(await handler?.handleNotification(RESPONSE.notification)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('schedules with a DATE trigger on the reminders channel', async () => {
  await createNotifier().schedule('first', FIRE_AT, 'Title', 'Body');

  expect(library.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { ...REQUEST, trigger: { type: 'date', date: FIRE_AT, channelId: 'reminders' } },
  ]);
});

it('schedules nothing without permission', async () => {
  mockPermission(false, false);

  await createNotifier().schedule('first', FIRE_AT, 'Title', 'Body');

  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('reads fireAt from the data of a scheduled request', async () => {
  expect(await createNotifier().listScheduled()).toEqual([
    { id: 'first', fireAt: FIRE_AT, title: 'Title', body: 'Body' },
  ]);
});

it('restores the alarms of stored requests once for each launch, on Android only', async () => {
  const notifier = createNotifier();

  await notifier.listScheduled();
  await notifier.listScheduled();

  expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

it('reports the notification that launched the app to the first subscriber only', () => {
  library.getLastNotificationResponse.mockReturnValue(RESPONSE);
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
  const notifier = createNotifier();
  const listener = jest.fn();

  notifier.subscribeToOpenedNotifications(listener);
  notifier.subscribeToOpenedNotifications(listener);

  expect(listener.mock.calls).toEqual([['first']]);
});

it('reports a notification that is opened while the app runs', () => {
  const listener = jest.fn();
  createNotifier().subscribeToOpenedNotifications(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](RESPONSE);

  expect(listener.mock.calls).toEqual([['first']]);
});
