import { getToday, setClockTime } from '@dev/testing/scheduleHelpers';
import { createTaskHistory, type TaskHistory } from '@dev/testing/streakHelpers';
import fc from 'fast-check';

import {
  getBestStreakLength,
  getStreakLength,
  listStreakDayPage,
  STREAK_DAY_PAGE_SIZE,
} from './sql';

function readCurrentLength({ services, taskId }: TaskHistory) {
  const today = getToday(services);
  return services.database.runExclusive((executor) => getStreakLength(executor, taskId, today));
}

function readBestLength({ services, taskId }: TaskHistory) {
  return services.database.runExclusive((executor) => getBestStreakLength(executor, taskId));
}

describe('getStreakLength', () => {
  it('ignores a pending today', async () => {
    const history = await createTaskHistory(['done', 'done']);
    await setClockTime(history.services, '2027-02-03T09:59');

    expect(await readCurrentLength(history)).toBe(2);
  });

  it('counts mended days', async () => {
    const history = await createTaskHistory(['done', 'missed', 'done', 'missed', 'done']);

    expect(await readCurrentLength(history)).toBe(5);
  });

  it('keeps its count through the weekend after a missed Friday', async () => {
    const history = await createTaskHistory(['done', 'done', 'done', 'done', 'missed'], {
      recurrence: 'weekdays',
    });
    await setClockTime(history.services, '2027-02-07T12:00');

    expect(await readCurrentLength(history)).toBe(4);
  });

  it('returns 0 after two consecutive missed days', async () => {
    expect(await readCurrentLength(await createTaskHistory(['done', 'missed', 'missed']))).toBe(0);
  });

  it('returns 0 after the app stayed closed for a month', async () => {
    const history = await createTaskHistory(['done'], { startMin: 1200, endMin: 1260 });
    await setClockTime(history.services, '2027-03-01T06:00');

    expect(await readCurrentLength(history)).toBe(0);
  });
});

describe('getBestStreakLength', () => {
  it('returns 0 for a task without streak days', async () => {
    expect(await readBestLength(await createTaskHistory([]))).toBe(0);
  });

  it('returns an earlier run that is longer than the current one', async () => {
    const history = await createTaskHistory(['done', 'missed', 'done', 'missed', 'missed', 'done']);

    expect(await readBestLength(history)).toBe(3);
  });

  it('equals the largest streak length on any date', async () => {
    const outcomesArbitrary = fc.array(fc.constantFrom('done', 'done', 'missed'), {
      maxLength: 14,
      size: 'max',
    });

    await fc.assert(
      fc.asyncProperty(outcomesArbitrary, async (outcomes) => {
        const history = await createTaskHistory(outcomes);
        const lengths = await history.services.database.runExclusive(async (executor) => {
          const days = await listStreakDayPage(executor, history.taskId, '2027-12-31');
          return Promise.all(
            days.map(({ taskId, date }) => getStreakLength(executor, taskId, date)),
          );
        });

        expect(await readBestLength(history)).toBe(Math.max(0, ...lengths));
      }),
      { seed: 20270201, numRuns: 15 },
    );
  });
});

describe('listStreakDayPage', () => {
  it('returns one page that ends at throughDate, newest first', async () => {
    const { services, taskId } = await createTaskHistory(Array(28).fill('missed'));

    const days = await services.database.runExclusive((executor) =>
      listStreakDayPage(executor, taskId, '2027-02-25'),
    );

    expect(days).toHaveLength(STREAK_DAY_PAGE_SIZE);
    expect(days.slice(0, 2)).toMatchObject([{ date: '2027-02-25' }, { date: '2027-02-24' }]);
  });
});
