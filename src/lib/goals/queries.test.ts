import {
  checkInAtStart,
  createBlock,
  deleteTaskBlock,
  getBlock,
  getToday,
  listBlocks,
  setClockTime,
} from '@dev/testing/scheduleHelpers';
import { createTaskHistory, type TaskHistory } from '@dev/testing/streakHelpers';

import { saveCheckIn } from '@/commands/saveCheckIn';
import { setGoalPinned } from '@/commands/setGoalPinned';
import type { ClockFormat } from '@/lib/date/format';

import { findGoalDetail, listGoals } from './queries';
import { getGoalStatus } from './status';

function readGoals({ services }: TaskHistory) {
  const today = getToday(services);
  return services.database.runExclusive((executor) => listGoals(executor, today));
}

function readDetail({ services, taskId }: TaskHistory) {
  const date = getToday(services);
  return services.database.runExclusive((executor) => findGoalDetail(executor, { taskId, date }));
}

async function readStatusText(history: TaskHistory, clockFormat: ClockFormat = '24h') {
  const goal = await readDetail(history);
  return goal && getGoalStatus(goal, history.services.clock.getNow(), clockFormat).text;
}

describe('listGoals', () => {
  it('omits a task that is not pinned', async () => {
    expect(await readGoals(await createTaskHistory(['done']))).toEqual([]);
  });

  it('includes the history from before the task was pinned', async () => {
    const history = await createTaskHistory(['missed', 'done']);

    await setGoalPinned(history.services, { taskId: history.taskId, isGoal: true });

    expect(await readGoals(history)).toMatchObject([
      { taskName: 'Read', streakLength: 2, recentDays: [{ state: 'mended' }, { state: 'done' }] },
    ]);
  });

  it('orders goals by pinnedAt', async () => {
    const history = await createTaskHistory([]);
    await createBlock(history.services, { taskName: 'Write', startMin: 600, endMin: 660 });
    const { taskId } = await getBlock(history.services, 'Write', '2027-02-01');

    await setGoalPinned(history.services, { taskId: history.taskId, isGoal: true });
    await setGoalPinned(history.services, {
      taskId,
      isGoal: true,
      pinnedAt: '2027-01-01T00:00:00.000Z',
    });

    expect(await readGoals(history)).toMatchObject([{ taskName: 'Write' }, { taskName: 'Read' }]);
  });
});

describe('findGoalDetail', () => {
  it('returns null for an unknown taskId', async () => {
    expect(await readDetail({ ...(await createTaskHistory([])), taskId: 'unknown' })).toBeNull();
  });

  it('counts a mended day without adding minutes', async () => {
    const detail = await readDetail(await createTaskHistory(['done', 'missed', 'done']));

    expect(detail).toMatchObject({ mendedDayCount: 1, checkInCount: 2, totalMinutes: 120 });
    expect(detail?.heatmapDays[1]).toEqual({ date: '2027-02-02', state: 'mended', minutes: 0 });
  });

  it('sums the minutes of the check-ins on one date', async () => {
    const history = await createTaskHistory([]);
    await createBlock(history.services, { taskName: 'Read', startMin: 600, endMin: 630 });
    await setClockTime(history.services, '2027-02-01T10:00');

    for (const { id } of await listBlocks(history.services, '2027-02-01')) {
      await saveCheckIn(history.services, { occurrenceId: id, reflection: 'Done', photo: null });
    }

    expect((await readDetail(history))?.heatmapDays).toEqual([
      { date: '2027-02-01', state: 'done', minutes: 90 },
    ]);
  });
});

describe('the status of a goal', () => {
  it.each([
    ['2027-02-02T06:00', 'Next: today at 09:00'],
    ['2027-02-02T09:00', 'Open now'],
    ['2027-02-02T11:00', 'Still time: check in by 11:00'],
    ['2027-02-02T11:01', 'Check in tomorrow to mend today'],
    ['2027-02-03T06:00', 'Check in today to mend Tuesday'],
    ['2027-02-03T12:00', 'Next: tomorrow at 09:00'],
  ])('describes %s, with only 02-01 done, as "%s"', async (dateTime, expectedText) => {
    const history = await createTaskHistory(['done']);
    await setClockTime(history.services, dateTime);

    expect(await readStatusText(history)).toBe(expectedText);
  });

  it('is "Done today" after the check-in', async () => {
    const history = await createTaskHistory([]);
    await checkInAtStart(history.services, 'Read', '2027-02-01');

    expect(await readStatusText(history)).toBe('Done today');
  });

  it('follows clockFormat', async () => {
    expect(await readStatusText(await createTaskHistory([]), '12h')).toBe('Next: today at 9:00 am');
  });

  it('names the next scheduled day of a weekday task', async () => {
    const history = await createTaskHistory(['done', 'done', 'done', 'done', 'missed'], {
      recurrence: 'weekdays',
    });

    expect(await readStatusText(history)).toBe('Check in on Monday to mend Friday');
  });

  it('asks for a block when none can mend the missed day', async () => {
    const history = await createTaskHistory(['missed'], { recurrence: 'none' });

    expect(await readStatusText(history)).toBe('Plan a block to mend Monday');
  });

  it('is "Nothing planned" when only a break has the name', async () => {
    const history = await createTaskHistory(['done'], { recurrence: 'none' });
    await createBlock(history.services, {
      taskName: 'Read',
      kind: 'break',
      date: '2027-02-03',
      recurrence: 'daily',
    });

    expect(await readStatusText(history)).toBe('Nothing planned');
  });

  it('names a single block beyond the horizon', async () => {
    const history = await createTaskHistory(['done'], { recurrence: 'none' });
    await createBlock(history.services, { taskName: 'Read', date: '2028-01-10' });

    expect(await readStatusText(history)).toBe('Next: 10 Jan 2028 at 09:00');
  });

  it('skips a deleted day of a series beyond the horizon', async () => {
    const history = await createTaskHistory(['done'], { recurrence: 'none' });
    await createBlock(history.services, {
      taskName: 'Read',
      date: '2027-04-01',
      recurrence: 'daily',
    });

    await deleteTaskBlock(history.services, 'Read', '2027-04-01');

    expect(await readStatusText(history)).toBe('Next: Fri 2 Apr at 09:00');
  });
});
