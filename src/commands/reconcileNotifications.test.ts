import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import {
  checkInAtStart,
  createBlock,
  deleteTaskBlock,
  getBlock,
  setClockTime,
} from '@dev/testing/scheduleHelpers';

import { FINAL_NOTICE_ID } from '@/lib/reminders/notifications';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';

import { cancelDateRange } from './cancelDateRange';
import { moveOccurrence } from './moveOccurrence';
import { reconcileNotifications } from './reconcileNotifications';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices('2027-02-01T08:00');
});

/** Returns the pending notifications after a reconciliation. */
async function runReconciliation(settings?: Partial<Settings>) {
  await reconcileNotifications(services, { ...DEFAULT_SETTINGS, ...settings });
  return services.notifier.listPendingNotifications();
}

async function moveTodayToEleven() {
  const { id } = await getBlock(services, 'Study', '2027-02-01');
  await moveOccurrence(services, { occurrenceId: id, startMin: 660, endMin: 720 });
}

describe('reminders', () => {
  it('schedules one at the start of a task, under the occurrence id', async () => {
    await createBlock(services);

    expect(await runReconciliation()).toEqual([
      {
        id: (await getBlock(services, 'Study', '2027-02-01')).id,
        fireAt: new Date('2027-02-01T09:00'),
        title: 'Study · 09:00–10:00',
        body: 'Study starts now — check in',
      },
    ]);
  });

  it('subtracts reminderLeadMin across midnight', async () => {
    await createBlock(services, { date: '2027-02-02', startMin: 0, endMin: 60 });

    expect(await runReconciliation({ reminderLeadMin: 10 })).toMatchObject([
      { fireAt: new Date('2027-02-01T23:50') },
    ]);
  });

  it('fires at the end of a daylight-saving gap that skips the start', async () => {
    await createBlock(services, { date: '2027-03-28', startMin: 150, endMin: 180 });

    expect(await runReconciliation()).toMatchObject([{ fireAt: new Date('2027-03-28T03:00') }]);
  });

  it('follows a moved occurrence', async () => {
    await createBlock(services, { recurrence: 'daily' });
    await runReconciliation();

    await moveTodayToEleven();

    expect((await runReconciliation()).slice(0, 2)).toMatchObject([
      { fireAt: new Date('2027-02-01T11:00') },
      { fireAt: new Date('2027-02-02T09:00') },
    ]);
  });

  it('cancels the one of a deleted occurrence', async () => {
    await createBlock(services, { recurrence: 'daily' });
    await runReconciliation();

    await deleteTaskBlock(services, 'Study', '2027-02-02');

    expect((await runReconciliation()).slice(0, 2)).toMatchObject([
      { fireAt: new Date('2027-02-01T09:00') },
      { fireAt: new Date('2027-02-03T09:00') },
    ]);
  });

  it('schedules none for a break', async () => {
    await createBlock(services, { taskName: 'Lunch', kind: 'break', recurrence: 'daily' });

    expect(await runReconciliation()).toEqual([]);
  });

  it('schedules none on days off, within the horizon or beyond it', async () => {
    await createBlock(services, { recurrence: 'daily' });
    await runReconciliation();

    await cancelDateRange(services, { startDate: '2027-02-01', endDate: '2027-02-28' });

    expect((await runReconciliation())[0]?.fireAt).toEqual(new Date('2027-03-01T09:00'));
  });

  it('schedules none for a done block after the clock has moved back', async () => {
    await createBlock(services);
    await checkInAtStart(services, 'Study', '2027-02-01');
    await setClockTime(services, '2027-02-01T08:00');

    expect(await runReconciliation()).toEqual([]);
  });

  it('cancels all when the permission is denied', async () => {
    await createBlock(services);
    await runReconciliation();

    services.notifier.setPermissionStatus('denied');

    expect(await runReconciliation()).toEqual([]);
  });
});

describe('limit', () => {
  it('schedules the soonest 60 of 120 occurrences and then the final notice', async () => {
    for (let hour = 9; hour < 17; hour += 1) {
      const timeRange = { startMin: hour * 60, endMin: hour * 60 + 60 };
      await createBlock(services, { taskName: `Task ${hour}`, recurrence: 'daily', ...timeRange });
    }

    expect((await runReconciliation()).slice(59)).toMatchObject([
      { title: 'Task 12 · 12:00–13:00', fireAt: new Date('2027-02-08T12:00') },
      { id: FINAL_NOTICE_ID, fireAt: new Date('2027-02-08T12:05') },
    ]);
  });

  it('includes occurrences that are not generated yet', async () => {
    await createBlock(services, { recurrence: 'custom', weekdays: [1] });

    expect(await runReconciliation()).toHaveLength(61);
  });

  it('omits the final notice when the 60th block is the last', async () => {
    await createBlock(services, { recurrence: 'daily', endDate: '2027-04-01' });

    expect(await runReconciliation()).toHaveLength(60);
  });

  it('adds the final notice when a block lies beyond the searched dates', async () => {
    for (let year = 2028; year < 2035; year += 1)
      await createBlock(services, { date: `${year}-06-01` });

    expect((await runReconciliation()).at(-1)?.id).toBe(FINAL_NOTICE_ID);
  });
});

describe('changes', () => {
  it('schedules only the reminder that differs', async () => {
    await createBlock(services, { recurrence: 'daily' });
    await runReconciliation();
    const scheduleSpy = jest.spyOn(services.notifier, 'schedule');

    await moveTodayToEleven();
    await runReconciliation();

    expect(scheduleSpy).toHaveBeenCalledTimes(1);
  });

  it('replaces a reminder whose title alone differs', async () => {
    await createBlock(services);
    await runReconciliation();

    expect(await runReconciliation({ clockFormat: '12h' })).toMatchObject([
      { title: 'Study · 9:00 am–10:00 am' },
    ]);
  });

  it('does not schedule a reminder again between its fire time and the start', async () => {
    await createBlock(services);
    await setClockTime(services, '2027-02-01T08:55');
    const scheduleSpy = jest.spyOn(services.notifier, 'schedule');

    await runReconciliation({ reminderLeadMin: 10 });

    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  it('does not cancel a due reminder that the OS has not delivered yet', async () => {
    await createBlock(services);
    const reminders = await runReconciliation();
    jest.spyOn(services.notifier, 'listScheduled').mockResolvedValue(reminders);
    const cancelSpy = jest.spyOn(services.notifier, 'cancel');

    await setClockTime(services, '2027-02-01T09:00');
    await runReconciliation();

    expect(cancelSpy).not.toHaveBeenCalled();
  });

  it('schedules the other reminders when one fails', async () => {
    await createBlock(services, { recurrence: 'daily', endDate: '2027-02-03' });
    jest.spyOn(services.notifier, 'schedule').mockRejectedValueOnce(new Error('alarm limit'));

    await expect(runReconciliation()).rejects.toThrow('alarm limit');

    expect(services.notifier.listPendingNotifications()).toHaveLength(2);
  });
});
