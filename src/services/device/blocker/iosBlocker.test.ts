import times from 'lodash/times';

import { AppBlocker } from '../../../../modules/app-blocker';
import type { BlockingInterval } from '../../Blocker';
import { createIosBlocker } from './iosBlocker';

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    getAuthorizationStatus: jest.fn(),
    requestAuthorization: jest.fn(),
    listActivityNames: jest.fn(),
    startActivity: jest.fn(),
    stopActivity: jest.fn(),
    saveSchedule: jest.fn(),
    setLockedTokens: jest.fn(),
  }),
}));

const TOKENS = ['application:a'];
const nativeModule = jest.mocked(AppBlocker);
const activityNames = new Set<string>();

function buildInterval(startMin: number, endMin: number, date = '2027-02-01'): BlockingInterval {
  return { date, startMin, endMin, tasks: [{ name: 'Study', endMin }], unlockTimeText: '' };
}

function buildHourlyIntervals(count: number, durationMinutes: number) {
  return times(count, (hour) => buildInterval(hour * 60, hour * 60 + durationMinutes));
}

function setSchedule(intervals: BlockingInterval[]) {
  return createIosBlocker().setSchedule(TOKENS, intervals);
}

function getSavedSchedule() {
  return JSON.parse(nativeModule.saveSchedule.mock.lastCall?.[0] ?? 'null');
}

beforeEach(() => {
  jest.resetAllMocks();
  activityNames.clear();
  nativeModule.listActivityNames.mockImplementation(async () => [...activityNames]);
  nativeModule.stopActivity.mockImplementation(async (name) => void activityNames.delete(name));
  // Enforces the limits of DeviceActivityCenter.MonitoringError.
  nativeModule.startActivity.mockImplementation(async (name, startMin, endMin) => {
    if (activityNames.size === 20) throw new Error('excessiveActivities');
    if ((endMin - startMin + 1440) % 1440 < 15) throw new Error('intervalTooShort');
    activityNames.add(name);
  });
});

describe('setSchedule', () => {
  it('saves the tokens and intervals', async () => {
    await setSchedule([buildInterval(540, 600)]);

    expect(getSavedSchedule()).toEqual({ tokens: TOKENS, intervals: [buildInterval(540, 600)] });
  });

  it('registers one activity for equal times on different dates', async () => {
    await setSchedule([buildInterval(540, 600), buildInterval(540, 600, '2027-02-02')]);

    expect(nativeModule.startActivity.mock.calls).toEqual([['540-600', 540, 600]]);
  });

  it('omits the intervals after the soonest 20 activities', async () => {
    await setSchedule(buildHourlyIntervals(22, 30));

    expect(getSavedSchedule().intervals).toEqual(buildHourlyIntervals(20, 30));
  });

  it('keeps a later interval that shares one of the soonest activities', async () => {
    const laterInterval = buildInterval(0, 30, '2027-02-02');

    await setSchedule([...buildHourlyIntervals(22, 30), laterInterval]);

    expect(getSavedSchedule().intervals).toContainEqual(laterInterval);
  });

  it('replaces 20 activities without exceeding the limit', async () => {
    await setSchedule(buildHourlyIntervals(20, 30));

    await setSchedule(buildHourlyIntervals(20, 45));

    expect(getSavedSchedule().intervals).toEqual(buildHourlyIntervals(20, 45));
  });

  it('leaves an unchanged activity registered', async () => {
    await setSchedule([buildInterval(540, 600)]);

    await setSchedule([buildInterval(540, 600), buildInterval(660, 720)]);

    expect(nativeModule.stopActivity).not.toHaveBeenCalled();
    expect(nativeModule.startActivity).toHaveBeenCalledTimes(2);
  });

  it('stops every activity when intervals is empty', async () => {
    await setSchedule(buildHourlyIntervals(3, 30));

    await setSchedule([]);

    expect(activityNames.size).toBe(0);
  });

  it('registers an end of 24:00 as 00:01', async () => {
    await setSchedule([buildInterval(1425, 1440)]);

    expect(nativeModule.startActivity.mock.calls).toEqual([['1425-1440', 1425, 1]]);
  });

  it('registers a whole day as two activities', async () => {
    await setSchedule([buildInterval(0, 1440)]);

    expect([...activityNames]).toEqual(['0-720', '720-1440']);
  });

  it('does not save an interval whose activity failed to register', async () => {
    await setSchedule([buildInterval(540, 600), buildInterval(660, 720)]);
    nativeModule.startActivity.mockRejectedValue(new Error('unauthorized'));

    const result = setSchedule([buildInterval(540, 615), buildInterval(660, 720)]);

    await expect(result).rejects.toThrow('unauthorized');
    expect(getSavedSchedule().intervals).toEqual([buildInterval(660, 720)]);
  });
});

describe('setActive', () => {
  it.each([
    [true, TOKENS],
    [false, []],
  ])('maps isActive %s to the locked tokens %j', async (isActive, expectedTokens) => {
    await createIosBlocker().setActive(TOKENS, isActive);

    expect(nativeModule.setLockedTokens).toHaveBeenCalledWith(expectedTokens);
  });
});

describe('listMissingPermissions', () => {
  async function listPermissionsAfterPolling(blocker = createIosBlocker()) {
    const permissions = blocker.listMissingPermissions();
    await jest.runAllTimersAsync();
    return permissions;
  }

  beforeEach(() => {
    jest.useFakeTimers();
    nativeModule.getAuthorizationStatus.mockResolvedValue('notDetermined');
  });

  afterEach(() => jest.useRealTimers());

  it('returns screenTime when authorization is denied', async () => {
    nativeModule.getAuthorizationStatus.mockResolvedValue('denied');

    expect(await listPermissionsAfterPolling()).toEqual(['screenTime']);
  });

  it('waits for an approval that iOS reports late', async () => {
    setTimeout(() => nativeModule.getAuthorizationStatus.mockResolvedValue('approved'), 500);

    expect(await listPermissionsAfterPolling()).toEqual([]);
  });

  it('polls only on the first call', async () => {
    const blocker = createIosBlocker();
    await listPermissionsAfterPolling(blocker);
    nativeModule.getAuthorizationStatus.mockClear();

    await listPermissionsAfterPolling(blocker);

    expect(nativeModule.getAuthorizationStatus).toHaveBeenCalledTimes(1);
  });

  it('does not prompt when no activity is registered', async () => {
    await listPermissionsAfterPolling();

    expect(nativeModule.requestAuthorization).not.toHaveBeenCalled();
  });

  it('restores the status by a request when an activity is registered', async () => {
    activityNames.add('540-600');
    nativeModule.requestAuthorization.mockImplementation(async () => {
      nativeModule.getAuthorizationStatus.mockResolvedValue('approved');
      return true;
    });

    expect(await listPermissionsAfterPolling()).toEqual([]);
  });

  it('returns screenTime when the restoring request fails', async () => {
    activityNames.add('540-600');
    nativeModule.requestAuthorization.mockRejectedValue(new Error('networkError'));

    expect(await listPermissionsAfterPolling()).toEqual(['screenTime']);
  });
});
