import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { checkInAtStart, createBlock, setClockTime } from '@dev/testing/scheduleHelpers';

import { toSingleDateRange } from '@/lib/date/localDate';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';

import { cancelDateRange } from './cancelDateRange';
import { reconcileBlocker } from './reconcileBlocker';

const SETTINGS = { ...DEFAULT_SETTINGS, blockerEnabled: true, blockedAppTokens: ['videos'] };

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await createBlock(services, { startMin: 840, endMin: 900, blockApps: true });
});

async function reconcileAtTime(dateTime: string, settings?: Partial<Settings>) {
  await setClockTime(services, dateTime);
  return reconcileBlocker(services, { ...SETTINGS, ...settings }, null);
}

/** Moves the clock without running any app code. */
function isBlockingAtTime(dateTime: string) {
  services.clock.setTime(dateTime);
  return services.blocker.isBlocking();
}

it.each([
  ['13:59', false],
  ['14:00', true],
  ['14:59', true],
  ['15:00', false],
])('sets isActive at %s to %s for a task from 14:00 to 15:00', async (time, expected) => {
  await reconcileAtTime(`2027-02-01T${time}`);

  expect(services.blocker.isActive).toBe(expected);
});

it('stays locked after a check-in', async () => {
  await checkInAtStart(services, 'Study', '2027-02-01');

  await reconcileAtTime('2027-02-01T14:01');

  expect(isBlockingAtTime('2027-02-01T14:30')).toBe(true);
});

it.each(['22:00', '23:30'])(
  'locks from 23:00 to 24:00 after the process ends at %s',
  async (time) => {
    await createBlock(services, { startMin: 1380, endMin: 1440, blockApps: true });

    await reconcileAtTime(`2027-02-01T${time}`);

    expect(isBlockingAtTime('2027-02-01T23:45')).toBe(true);
    expect(isBlockingAtTime('2027-02-02T00:01')).toBe(false);
  },
);

it('does not unlock between touching tasks', async () => {
  await createBlock(services, { startMin: 540, endMin: 600, blockApps: true });
  await createBlock(services, { taskName: 'Write', startMin: 600, endMin: 660, blockApps: true });

  for (const time of ['09:59', '10:00']) {
    const { status } = await reconcileAtTime(`2027-02-01T${time}`);
    expect(status).toEqual({ state: 'locked', unlockTimeText: '11:00' });
  }
});

it('does not lock during a task without blockApps', async () => {
  await createBlock(services, { startMin: 540, endMin: 600 });

  await reconcileAtTime('2027-02-01T09:30');

  expect(services.blocker.isBlocking()).toBe(false);
});

describe('on a day off', () => {
  const range = toSingleDateRange('2027-02-01');

  it('does not lock during a cancelled task', async () => {
    await cancelDateRange(services, range);

    await reconcileAtTime('2027-02-01T14:30');

    expect(services.blocker.isBlocking()).toBe(false);
  });

  it('does not lock during a done task, which stays on the timetable', async () => {
    await checkInAtStart(services, 'Study', '2027-02-01');
    await cancelDateRange(services, range);

    await reconcileAtTime('2027-02-01T14:30');

    expect(services.blocker.isBlocking()).toBe(false);
  });
});

it('sends the intervals that have not ended, through 14 days ahead', async () => {
  await createBlock(services, { recurrence: 'daily', blockApps: true });

  await reconcileAtTime('2027-02-01T16:00');

  const dates = services.blocker.intervals.map((interval) => interval.date);
  expect([dates[0], dates.at(-1)]).toEqual(['2027-02-02', '2027-02-15']);
});

it.each([
  ['disabled', { blockerEnabled: false }, 'granted'],
  ['no_apps', { blockedAppTokens: [] as string[] }, 'granted'],
  ['permission_missing', {}, 'denied'],
] as const)('unlocks and empties the schedule in state %s', async (state, settings, permission) => {
  await reconcileAtTime('2027-02-01T14:30');
  services.blocker.setPermissionStatus(permission);

  const { status } = await reconcileAtTime('2027-02-01T14:31', settings);

  expect(status).toEqual({ state });
  expect(services.blocker).toMatchObject({ isActive: false, intervals: [] });
});

it('unlocks when setSchedule fails', async () => {
  await reconcileAtTime('2027-02-01T14:30');
  services.blocker.setFailingMethods(['setSchedule']);

  await expect(reconcileAtTime('2027-02-01T14:31')).rejects.toThrow('setSchedule');

  expect(services.blocker.isBlocking()).toBe(false);
});

it('calls no other method when blocking is unsupported', async () => {
  services.blocker.setSupported(false);
  services.blocker.setFailingMethods(['hasPermission', 'setSchedule', 'setActive']);

  const { status } = await reconcileAtTime('2027-02-01T14:30');

  expect(status).toEqual({ state: 'unsupported' });
});
