import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import {
  checkInAtStart,
  createBlock,
  deleteTaskBlock,
  getToday,
  setClockTime,
} from '@dev/testing/scheduleHelpers';
import { createTaskCheckIns } from '@dev/testing/streakHelpers';

import { addDays } from '@/lib/date/localDate';

import { formatCompletionRate } from './figures';
import { getWindowStatistics } from './getWindowStatistics';
import { getWindowRange, type StatisticsWindow } from './window';

const FIRST_DATE = '2027-02-01';

function readStatistics(services: TestServices, statisticsWindow: StatisticsWindow = 'all') {
  const range = getWindowRange(statisticsWindow, getToday(services));
  return services.database.runExclusive((executor) => getWindowStatistics(executor, range));
}

/** The clock ends at 23:00 on the date of the last outcome, which is still editable. */
async function createDailyHistory(outcomes: ('done' | 'missed')[]) {
  const { services } = await createTaskCheckIns(outcomes);
  await setClockTime(services, `${addDays(FIRST_DATE, outcomes.length - 1)}T23:00`);
  return services;
}

describe('completion', () => {
  it('counts mended days as missed', async () => {
    const services = await createDailyHistory(['done', 'missed', 'done', 'missed', 'done']);

    expect(formatCompletionRate(await readStatistics(services))).toBe('60%');
  });

  it('counts each block of a task on the same day', async () => {
    const services = await createDailyHistory(['done']);
    await createBlock(services, { taskName: 'Read', startMin: 840, endMin: 900 });

    expect(formatCompletionRate(await readStatistics(services))).toBe('50%');
  });

  it('counts the days on which the app stayed closed', async () => {
    const services = await createTestServices();
    await createBlock(services, {
      taskName: 'Read',
      startMin: 1200,
      endMin: 1260,
      recurrence: 'daily',
    });
    await checkInAtStart(services, 'Read', FIRST_DATE);
    await setClockTime(services, '2027-03-01T06:00');

    expect(await readStatistics(services)).toMatchObject({ doneCount: 1, missedCount: 27 });
  });

  it('ignores open and planned blocks', async () => {
    const services = await createTestServices('2027-02-01T09:30');
    await createBlock(services, { recurrence: 'daily' });

    expect(formatCompletionRate(await readStatistics(services))).toBe('—');
  });

  it('ignores a break that has ended', async () => {
    const services = await createTestServices('2027-02-01T23:00');
    await createBlock(services, { taskName: 'Break', kind: 'break' });

    expect(formatCompletionRate(await readStatistics(services))).toBe('—');
  });

  it('ignores a deleted missed block', async () => {
    const services = await createDailyHistory(['missed']);
    await deleteTaskBlock(services, 'Read', FIRST_DATE);

    expect(formatCompletionRate(await readStatistics(services))).toBe('—');
  });

  it('counts a deleted done block', async () => {
    const services = await createDailyHistory(['done']);
    await deleteTaskBlock(services, 'Read', FIRST_DATE);

    expect(await readStatistics(services)).toMatchObject({ doneCount: 1, totalMinutes: 60 });
  });
});

describe('window', () => {
  it('covers the local today and the six dates before it for 7 days', async () => {
    setTimeZone('America/Los_Angeles');
    const services = await createTestServices('2027-01-31T06:00');
    const endMinByDate = { '2027-01-31': 555, '2027-02-01': 570, '2027-02-07': 600 };
    for (const [date, endMin] of Object.entries(endMinByDate)) {
      await createBlock(services, { date, startMin: 540, endMin });
      await checkInAtStart(services, 'Study', date);
    }
    await setClockTime(services, '2027-02-07T18:00');

    expect(await readStatistics(services, 7)).toMatchObject({
      doneCount: 2,
      totalMinutes: 30 + 60,
    });
  });

  it('includes both ends of a custom range', async () => {
    const services = await createDailyHistory(['done', 'done', 'done', 'done']);

    const statistics = await readStatistics(services, {
      startDate: '2027-02-02',
      endDate: '2027-02-03',
    });

    expect(statistics.doneCount).toBe(2);
  });

  it('keeps later check-ins in all time after the clock moves back', async () => {
    const services = await createDailyHistory(['done', 'done']);
    await setClockTime(services, '2027-01-20T08:00');

    expect((await readStatistics(services, 'all')).doneCount).toBe(2);
  });
});

describe('minutesByHour', () => {
  it('assigns all minutes of a check-in to the hour of its start', async () => {
    const services = await createTestServices();
    await createBlock(services, { startMin: 585, endMin: 720 });
    await checkInAtStart(services, 'Study', FIRST_DATE);

    const { minutesByHour } = await readStatistics(services);

    expect(minutesByHour.slice(9, 12)).toEqual([135, 0, 0]);
  });
});

describe('topStreaks', () => {
  it('counts a mended day in a run', async () => {
    const services = await createDailyHistory(['done', 'missed', 'done']);

    expect((await readStatistics(services)).topStreaks).toMatchObject([{ streakLength: 3 }]);
  });

  it('reports the longest run instead of the current one', async () => {
    const services = await createDailyHistory(['done', 'done', 'missed', 'missed', 'done']);

    expect((await readStatistics(services)).topStreaks).toMatchObject([{ streakLength: 2 }]);
  });

  it('counts only the days of a run that are inside the window', async () => {
    const services = await createDailyHistory(['done', 'done', 'done', 'done', 'done']);

    const statistics = await readStatistics(services, {
      startDate: '2027-02-02',
      endDate: '2027-02-04',
    });

    expect(statistics.topStreaks).toMatchObject([{ streakLength: 3 }]);
  });

  it('omits a task with only missed days', async () => {
    const services = await createDailyHistory(['missed', 'missed']);

    expect((await readStatistics(services)).topStreaks).toEqual([]);
  });

  it('lists the five longest, with ties in name order', async () => {
    const services = await createDailyHistory(['done', 'done']);
    for (const [index, taskName] of ['E', 'd', 'C', 'b', 'A'].entries()) {
      const startMin = 720 + index * 60;
      await createBlock(services, {
        taskName,
        date: '2027-02-03',
        startMin,
        endMin: startMin + 60,
      });
      await checkInAtStart(services, taskName, '2027-02-03');
    }

    const { topStreaks } = await readStatistics(services);

    expect(topStreaks.map((streak) => streak.taskName)).toEqual(['Read', 'A', 'b', 'C', 'd']);
  });
});
