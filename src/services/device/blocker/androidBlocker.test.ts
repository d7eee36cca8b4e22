import { AppState, type AppStateStatus } from 'react-native';

import { type AndroidPermission, AppBlocker } from '../../../../modules/app-blocker';
import { createAndroidBlocker } from './androidBlocker';

jest.mock('react-native-background-actions', () => ({}));
jest.mock('expo', () => ({
  requireNativeModule: () => ({
    isPermissionGranted: jest.fn(),
    openPermissionSettings: jest.fn(),
    listInstalledApps: jest.fn(),
    saveSchedule: jest.fn(),
    setLockedTokens: jest.fn(),
  }),
}));

const nativeModule = jest.mocked(AppBlocker);
const blocker = createAndroidBlocker();

function setGrantedPermissions(permissions: AndroidPermission[]) {
  nativeModule.isPermissionGranted.mockImplementation((name) => permissions.includes(name));
}

async function emitAppState(state: AppStateStatus) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
  await new Promise((resolve) => setImmediate(resolve));
}

beforeEach(() => {
  jest.clearAllMocks();
  setGrantedPermissions([]);
});

describe('hasPermission', () => {
  it.each<[AndroidPermission[], boolean]>([
    [['usageAccess'], false],
    [['overlay'], false],
    [['usageAccess', 'overlay'], true],
  ])('maps the granted permissions %j to %s', async (permissions, expected) => {
    setGrantedPermissions(permissions);

    expect(await blocker.hasPermission()).toBe(expected);
  });
});

describe('requestPermission', () => {
  it('opens only the page of the first missing permission', async () => {
    await Promise.all([blocker.requestPermission(), emitAppState('active')]);

    expect(nativeModule.openPermissionSettings.mock.calls).toEqual([['usageAccess']]);
  });

  it('returns true when the user returns with that permission granted', async () => {
    const isGranted = blocker.requestPermission();

    await emitAppState('background');
    setGrantedPermissions(['usageAccess']);
    await emitAppState('active');

    expect(await isGranted).toBe(true);
  });

  it('returns false when the user returns without granting it', async () => {
    const isGranted = blocker.requestPermission();

    await emitAppState('active');

    expect(await isGranted).toBe(false);
  });

  it('returns true at once when no permission is missing', async () => {
    setGrantedPermissions(['usageAccess', 'overlay']);

    expect(await blocker.requestPermission()).toBe(true);
  });

  it('rejects when the device has no such settings page', async () => {
    nativeModule.openPermissionSettings.mockRejectedValueOnce(new Error('ActivityNotFound'));

    await expect(blocker.requestPermission()).rejects.toThrow('ActivityNotFound');
  });
});

it('sorts installed apps by label, regardless of case and accents', async () => {
  nativeModule.listInstalledApps.mockResolvedValue(
    ['Video', 'Échecs', 'chat'].map((label) => ({ token: label, label, iconUri: '' })),
  );

  const apps = await blocker.listInstalledApps();

  expect(apps.map(({ label }) => label)).toEqual(['chat', 'Échecs', 'Video']);
});

it('saves the schedule with the keys that ScheduleStore.kt reads', async () => {
  await blocker.setSchedule(['com.example.video'], []);

  expect(nativeModule.saveSchedule).toHaveBeenCalledWith(
    '{"tokens":["com.example.video"],"intervals":[]}',
  );
});

it('locks no token when isActive is false', async () => {
  await blocker.setActive(['com.example.video'], false);

  expect(nativeModule.setLockedTokens).toHaveBeenCalledWith([]);
});
