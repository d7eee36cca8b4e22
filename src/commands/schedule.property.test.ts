import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { getToday, readTable, setClockTime } from '@dev/testing/scheduleHelpers';
import {
  applyScheduleOperation,
  createOperationsArbitrary,
  type ScheduleOperation,
} from '@dev/testing/scheduleOperations';
import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { addDays, toLocalDate } from '@/lib/date/localDate';
import { listScheduledBlocks } from '@/lib/schedule/scheduledBlocks';
import { getOccurrenceStatus } from '@/lib/schedule/status';
import type { BlockOccurrence } from '@/lib/schedule/types';

import { undoScheduleChange } from './undoScheduleChange';

const START_TIME = '2027-03-22T06:00';
const RUN_PARAMETERS = { seed: 20270322, numRuns: 25, endOnFailure: true };
const operationsArbitrary = createOperationsArbitrary(['Read', 'Run', 'Write'], {
  minLength: 20,
  maxLength: 35,
});
const UNDONE_TABLES = [
  'Task',
  'BlockTemplate',
  'BlockOccurrence',
  'DayOff',
  'CheckIn',
  'StreakDay',
  'DailyChallenge',
];

/** Calls `checkStep` for each operation of each generated sequence. */
function checkSequences(
  checkStep: (services: TestServices, operation: ScheduleOperation) => Promise<unknown>,
) {
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const services = await createTestServices();
    await setClockTime(services, START_TIME);
    for (const operation of operations) await checkStep(services, operation);
  });
  return fc.assert(property, RUN_PARAMETERS);
}

function checkAfterEachOperation(checkState: (services: TestServices) => Promise<void>) {
  return checkSequences(async (services, operation) => {
    await applyScheduleOperation(services, operation);
    await checkState(services);
  });
}

function listBlocksNearTime(services: TestServices, dateTime = services.clock.getNow()) {
  const date = toLocalDate(dateTime);
  const range = { startDate: addDays(date, -3), endDate: addDays(date, 45) };
  return services.database.runExclusive((executor) => listScheduledBlocks(executor, range));
}

function computeStreakDays(occurrences: BlockOccurrence[]) {
  const counted = occurrences.filter(
    (row) => row.kind === 'task' && (!row.cancelled || row.status === 'done'),
  );
  const streakDays = Object.entries(groupBy(counted, 'taskId')).flatMap(([taskId, taskRows]) => {
    const days = Object.entries(groupBy(sortBy(taskRows, 'date'), 'date')).flatMap(
      ([date, rows]) => {
        if (rows.some((row) => row.status === 'done')) return { taskId, date, state: 'done' };
        return rows.every((row) => row.status === 'missed')
          ? { taskId, date, state: 'missed' }
          : [];
      },
    );
    return days.map((day, index) => {
      const isMended =
        day.state === 'missed' &&
        days[index - 1]?.state !== 'missed' &&
        days[index + 1]?.state === 'done';
      return isMended ? { ...day, state: 'mended' } : day;
    });
  });
  return sortBy(streakDays, ['taskId', 'date']);
}

it('never leaves two blocks overlapping', () =>
  checkAfterEachOperation(async (services) => {
    const blocks = await listBlocksNearTime(services);
    const overlapping = blocks.filter(
      (block, index) =>
        block.date === blocks[index + 1]?.date && block.endMin > blocks[index + 1].startMin,
    );
    expect(overlapping).toEqual([]);
  }));

it('never stores two occurrences of a series on one date', () =>
  checkAfterEachOperation(async (services) => {
    const duplicates = await services.connection.getRows(
      `SELECT seriesId, date FROM BlockOccurrence JOIN BlockTemplate ON BlockTemplate.id = templateId
       GROUP BY seriesId, date HAVING count(*) > 1`,
    );
    expect(duplicates).toEqual([]);
  }));

it('shows the same blocks before and after a clock change', () =>
  checkSequences(async (services, operation) => {
    if (operation.type !== 'setClock') return applyScheduleOperation(services, operation);
    const dateTime = services.clock.getNow();
    const expected = (await listBlocksNearTime(services, dateTime)).map(
      ({ status, ...block }) => block,
    );

    await applyScheduleOperation(services, operation);

    expect(await listBlocksNearTime(services, dateTime)).toMatchObject(expected);
  }));

it('loses no check-in unless its task is deleted', () =>
  checkSequences(async (services, operation) => {
    const earlierCheckIns = await readTable(services, 'CheckIn');

    await applyScheduleOperation(services, operation);

    const taskIds = (await readTable(services, 'Task')).map((task) => task.id);
    const expected = earlierCheckIns.filter(
      ({ taskId }) => operation.type !== 'deleteTask' || taskIds.includes(taskId),
    );
    expect(await readTable(services, 'CheckIn')).toEqual(expect.arrayContaining(expected));
  }));

it('stores the statuses that the clock implies', () =>
  checkAfterEachOperation(async (services) => {
    const rows = await readTable(services, 'BlockOccurrence');
    expect(
      rows.filter((row) => row.status !== getOccurrenceStatus(row, services.clock.getNow())),
    ).toEqual([]);
  }));

it('stores streak days that equal a recomputation from scratch', () =>
  checkAfterEachOperation(async (services) => {
    const expected = computeStreakDays(await readTable(services, 'BlockOccurrence'));
    expect(await readTable(services, 'StreakDay')).toEqual(expected);
  }));

it("stores today's challenge progress equal to a recomputation from scratch", () =>
  checkAfterEachOperation(async (services) => {
    const today = getToday(services);
    const [occurrences, checkIns, challenges] = await Promise.all(
      ['BlockOccurrence', 'CheckIn', 'DailyChallenge'].map(async (tableName) =>
        (await readTable(services, tableName)).filter((row) => row.date === today),
      ),
    );
    const earlierDays = (await readTable(services, 'StreakDay')).filter((day) => day.date < today);
    const taskBlocks = occurrences.filter((row) => row.kind === 'task' && !row.cancelled);
    const streakCheckIns = checkIns.filter(({ taskId }) => {
      const states = earlierDays.filter((day) => day.taskId === taskId).map((day) => day.state);
      return /(done|mended),(done|mended)(,missed)?$/.test(states.join());
    });
    const totals = {
      fill_day: sumBy(taskBlocks, (row) => row.endMin - row.startMin),
      early_task: checkIns.filter((row) => row.startMin + row.minutes < 480).length,
      keep_streak: streakCheckIns.length,
      check_in_count: checkIns.length,
    };

    expect(challenges.map((row) => row.progress)).toEqual(
      challenges.map((row) => Math.min(row.target, totals[row.type])),
    );
  }));

it('restores every table when an undoable command is followed by undo', () =>
  checkSequences(async (services, operation) => {
    const expected = await Promise.all(
      UNDONE_TABLES.map((tableName) => readTable(services, tableName)),
    );
    const change = await applyScheduleOperation(services, operation);
    if (!change) return;

    await undoScheduleChange(services, change);

    expect(
      await Promise.all(UNDONE_TABLES.map((tableName) => readTable(services, tableName))),
    ).toEqual(expected);
    await applyScheduleOperation(services, operation);
  }));
