import { type AppControls, createAppControls } from '@dev/createAppControls';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { launchApp } from '@dev/testing/launchApp';
import { getBlock } from '@dev/testing/scheduleHelpers';

import { type AppRuntime, createRuntime } from '../createRuntime';
import { backupApi } from '../endpoints/backup';
import { scheduleApi } from '../endpoints/schedule';
import { refreshApp, resumeApp } from '../refreshApp';

let services: TestServices;
let runtime: AppRuntime;
let controls: AppControls;

beforeEach(async () => {
  services = await createTestServices('2027-02-01T06:00');
  runtime = await launchApp(services);
  controls = createAppControls(runtime, services.clock);
  await controls.updateSettings({ blockerEnabled: true, blockedAppTokens: ['videos'] });
  await controls.createBlock({ startMin: 540, endMin: 600, recurrence: 'daily', blockApps: true });
  await runtime.persistor.flush();
});

async function runMinuteTick(dateTime: string) {
  services.clock.setTime(dateTime);
  await runtime.store.dispatch(refreshApp());
  await runtime.waitForReconciliation();
}

async function returnToForeground() {
  await runtime.store.dispatch(resumeApp());
  await runtime.waitForReconciliation();
}

function getNextFireTime() {
  return services.notifier.listPendingNotifications()[0]?.fireAt;
}

describe('at launch', () => {
  it('does not run before startApp has finished', async () => {
    const setActiveSpy = jest.spyOn(services.blocker, 'setActive');
    const listScheduledSpy = jest.spyOn(services.notifier, 'listScheduled');

    const { rehydration, waitForReconciliation } = createRuntime(services);
    await rehydration;
    await waitForReconciliation();

    expect(setActiveSpy).not.toHaveBeenCalled();
    expect(listScheduledSpy).not.toHaveBeenCalled();
  });

  it('does not unlock during a blocking interval', async () => {
    await runMinuteTick('2027-02-01T09:30');
    const setActiveSpy = jest.spyOn(services.blocker, 'setActive');

    await (await launchApp(services)).waitForReconciliation();

    expect(setActiveSpy.mock.calls).toEqual([[['videos'], true]]);
  });

  it('restores missing reminders', async () => {
    await services.notifier.cancelAll();

    await (await launchApp(services)).waitForReconciliation();

    expect(getNextFireTime()).toEqual(new Date('2027-02-01T09:00'));
  });
});

describe('after a change', () => {
  beforeEach(() => runMinuteTick('2027-02-01T09:30'));

  it('applies a new reminderLeadMin', async () => {
    await controls.updateSettings({ reminderLeadMin: 5 });

    expect(getNextFireTime()).toEqual(new Date('2027-02-02T08:55'));
  });

  it('unlocks when the blocker is turned off', async () => {
    await controls.updateSettings({ blockerEnabled: false });

    expect(services.blocker.isBlocking()).toBe(false);
  });

  it('unlocks when the running block is moved', async () => {
    const { id } = await getBlock(services, 'Study', '2027-02-01');
    const request = { occurrenceId: id, startMin: 660, endMin: 720 };

    await runtime.store.dispatch(scheduleApi.endpoints.moveOccurrence.initiate(request));
    await runtime.waitForReconciliation();

    expect(services.blocker.isBlocking()).toBe(false);
  });

  it('unlocks when the running block is deleted', async () => {
    const { id } = await getBlock(services, 'Study', '2027-02-01');
    const request = { occurrenceId: id, scope: 'occurrence' } as const;

    await runtime.store.dispatch(scheduleApi.endpoints.deleteBlock.initiate(request));
    await runtime.waitForReconciliation();

    expect(services.blocker.isBlocking()).toBe(false);
  });

  it('unlocks when all data is deleted', async () => {
    await runtime.store.dispatch(backupApi.endpoints.deleteAllData.initiate(undefined));
    await runtime.waitForReconciliation();

    expect(services.blocker.isBlocking()).toBe(false);
  });
});

describe('on a minute tick', () => {
  it('sends no schedule when nothing has changed', async () => {
    const setScheduleSpy = jest.spyOn(services.blocker, 'setSchedule');

    await runMinuteTick('2027-02-01T06:01');

    expect(setScheduleSpy).not.toHaveBeenCalled();
  });

  it('reads no notifications when nothing has changed', async () => {
    const listScheduledSpy = jest.spyOn(services.notifier, 'listScheduled');

    await runMinuteTick('2027-02-01T06:01');

    expect(listScheduledSpy).not.toHaveBeenCalled();
  });

  it('extends the blocking schedule at midnight', async () => {
    await runMinuteTick('2027-02-01T23:59');

    await runMinuteTick('2027-02-02T00:00');

    expect(services.blocker.intervals.at(-1)?.date).toBe('2027-02-16');
  });

  it('retries a failed setActive', async () => {
    services.blocker.setFailingMethods(['setActive']);
    await runMinuteTick('2027-02-01T09:00');
    expect(runtime.store.getState().blocker.status).toEqual({ state: 'failed' });

    services.blocker.setFailingMethods([]);
    await runMinuteTick('2027-02-01T09:01');

    expect(services.blocker.isActive).toBe(true);
  });
});

describe('when scheduling a reminder fails', () => {
  beforeEach(async () => {
    services.notifier.setSchedulingFailing(true);
    await controls.createBlock({ taskName: 'Run', startMin: 420, endMin: 480 });
  });

  it('logs the error', () => {
    expect(services.logger.entries).toMatchObject([{ operationName: 'reconcileNotifications' }]);
  });

  it('retries on the next tick', async () => {
    services.notifier.setSchedulingFailing(false);

    await runMinuteTick('2027-02-01T06:01');

    expect(getNextFireTime()).toEqual(new Date('2027-02-01T07:00'));
  });
});

describe('on return to the foreground', () => {
  it('schedules reminders once the permission has been granted', async () => {
    services.notifier.setPermissionStatus('denied');
    await returnToForeground();

    services.notifier.setPermissionStatus('granted');
    await returnToForeground();

    expect(getNextFireTime()).toEqual(new Date('2027-02-01T09:00'));
  });

  it('sends an unchanged blocking schedule again', async () => {
    services.blocker.intervals = [];

    await returnToForeground();

    expect(services.blocker.intervals).toHaveLength(15);
  });

  it('checks the time zone', async () => {
    await returnToForeground();

    expect(services.timeZoneMonitor.checkCount).toBe(1);
  });
});

describe('watcher', () => {
  it.each([
    ['07:59', false],
    ['08:00', true],
    ['09:30', true],
  ])('sets isWatcherRunning at %s to %s for a lock from 09:00', async (time, expected) => {
    await runMinuteTick(`2027-02-01T${time}`);

    expect(services.blocker.isWatcherRunning()).toBe(expected);
  });

  it('activates the blocker at the start of the interval', async () => {
    await runMinuteTick('2027-02-01T08:30');

    services.clock.setTime('2027-02-01T09:00');
    await services.blocker.runWatcherTick();

    expect(services.blocker.isActive).toBe(true);
  });

  it('stops at the end of the interval', async () => {
    await runMinuteTick('2027-02-01T09:30');

    services.clock.setTime('2027-02-01T10:00');
    await services.blocker.runWatcherTick();

    expect(services.blocker.isWatcherRunning()).toBe(false);
  });

  it('does not affect the lock when it fails to start', async () => {
    services.blocker.setFailingMethods(['startWatcher']);

    await runMinuteTick('2027-02-01T09:30');

    expect(runtime.store.getState().blocker.status.state).toBe('locked');
  });
});
