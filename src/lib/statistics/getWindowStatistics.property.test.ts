import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { createBlock, listBlocks, readTable, setClockTime } from '@dev/testing/scheduleHelpers';
import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import { deleteBlock } from '@/commands/deleteBlock';
import { moveOccurrence } from '@/commands/moveOccurrence';
import { saveCheckIn } from '@/commands/saveCheckIn';
import type { CheckIn } from '@/lib/checkIns/types';
import { addDays, type DateRange, toLocalDate } from '@/lib/date/localDate';
import { toLocalDateTime } from '@/lib/date/localTime';
import { AppError } from '@/lib/errors/AppError';
import { hasEnded, hasStarted } from '@/lib/schedule/status';
import type { BlockOccurrence } from '@/lib/schedule/types';
import type { Task } from '@/lib/tasks/types';

import { getWindowStatistics } from './getWindowStatistics';

const timeRangeArbitrary = fc
  .tuple(fc.integer({ min: 0, max: 89 }), fc.integer({ min: 1, max: 7 }))
  .map(([slotIndex, slotCount]) => ({
    startMin: slotIndex * 15,
    endMin: (slotIndex + slotCount) * 15,
  }));

/** Each `type` reads only the fields that it needs. Repeated constants are weights. */
const actionArbitrary = fc.record({
  type: fc.constantFrom(
    'create',
    'move',
    'delete',
    'checkIn',
    'checkIn',
    'checkIn',
    'advanceClock',
    'advanceClock',
  ),
  taskName: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f', 'g'),
  kind: fc.constantFrom('task', 'task', 'task', 'break'),
  recurrence: fc.constantFrom('none', 'daily', 'daily', 'weekdays'),
  scope: fc.constantFrom('occurrence', 'occurrence', 'occurrence', 'future'),
  timeRange: timeRangeArbitrary,
  blockIndex: fc.nat(),
  elapsedMinutes: fc.integer({ min: 1, max: 1800 }),
});

const rangeArbitrary = fc
  .tuple(fc.integer({ min: -3, max: 12 }), fc.nat(20))
  .map(([startOffset, dayCount]) => ({
    startDate: addDays('2027-02-01', startOffset),
    endDate: addDays('2027-02-01', startOffset + dayCount),
  }));

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type ResolvedOccurrence = BlockOccurrence & { isDone: boolean; isMissed: boolean };

async function runAction(services: TestServices, action: Action) {
  const { type, taskName, kind, recurrence, scope, timeRange } = action;
  const now = services.clock.getNow();
  const date = toLocalDate(now);
  if (type === 'create')
    return createBlock(services, { taskName, kind, recurrence, date, ...timeRange });
  if (type === 'advanceClock')
    return setClockTime(services, addMinutes(now, action.elapsedMinutes).toISOString());

  const blocks = await listBlocks(services, date);
  const block = blocks[action.blockIndex % blocks.length];
  if (!block) return;
  if (type === 'move') return moveOccurrence(services, { occurrenceId: block.id, ...timeRange });
  if (type === 'delete') return deleteBlock(services, { occurrenceId: block.id, scope });

  if (!hasStarted(block, now)) {
    await setClockTime(services, toLocalDateTime(date, block.startMin).toISOString());
  }
  return saveCheckIn(services, { occurrenceId: block.id, reflection: 'Done', photo: null });
}

function ignoreRefusal(error: unknown) {
  if (!(error instanceof AppError)) throw error;
}

function isInRange(date: string, range: DateRange) {
  return date >= range.startDate && date <= range.endDate;
}

/** Derives each outcome from the check-ins and the clock, without the stored `status`. */
async function readResolvedOccurrences(services: TestServices): Promise<ResolvedOccurrence[]> {
  const checkIns = (await readTable(services, 'CheckIn')) as CheckIn[];
  const occurrences = (await readTable(services, 'BlockOccurrence')) as BlockOccurrence[];
  return orderBy(occurrences, 'date')
    .map((occurrence) => {
      const isDone = checkIns.some((checkIn) => checkIn.occurrenceId === occurrence.id);
      return {
        ...occurrence,
        isDone,
        isMissed: !isDone && hasEnded(occurrence, services.clock.getNow()),
      };
    })
    .filter(({ kind, cancelled, isDone }) => kind === 'task' && (isDone || !cancelled));
}

function computeLongestRun(taskOccurrences: ResolvedOccurrence[], range: DateRange) {
  const days = Object.entries(groupBy(taskOccurrences, 'date')).map(([date, occurrences]) => ({
    date,
    isDone: occurrences.some((occurrence) => occurrence.isDone),
  }));
  let runLength = 0;
  let maxRunLength = 0;
  for (const [index, day] of days.entries()) {
    const isMended = (days[index - 1]?.isDone ?? true) && days[index + 1]?.isDone;
    runLength = isInRange(day.date, range) && (day.isDone || isMended) ? runLength + 1 : 0;
    maxRunLength = Math.max(maxRunLength, runLength);
  }
  return maxRunLength;
}

function computeReferenceStatistics(
  tasks: Task[],
  occurrences: ResolvedOccurrence[],
  range: DateRange,
) {
  const occurrencesInRange = occurrences.filter(({ date }) => isInRange(date, range));
  const doneBlocks = occurrencesInRange
    .filter(({ isDone }) => isDone)
    .map(({ startMin, endMin }) => ({
      hour: Math.floor(startMin / 60),
      minutes: endMin - startMin,
    }));
  const streaks = tasks
    .map((task) => ({
      taskName: task.name,
      streakLength: computeLongestRun(
        occurrences.filter(({ taskId }) => taskId === task.id),
        range,
      ),
    }))
    .filter(({ streakLength }) => streakLength > 0);

  return {
    doneCount: doneBlocks.length,
    missedCount: occurrencesInRange.filter(({ isMissed }) => isMissed).length,
    totalMinutes: sumBy(doneBlocks, 'minutes'),
    minutesByHour: times(24, (hour) =>
      sumBy(doneBlocks, (block) => (block.hour === hour ? block.minutes : 0)),
    ),
    topStreaks: orderBy(streaks, ['streakLength', 'taskName'], ['desc', 'asc']).slice(0, 5),
  };
}

it('equals a reference calculation after any sequence of commands and clock changes', async () => {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { minLength: 40, maxLength: 90 }),
    fc.array(rangeArbitrary, { minLength: 8, maxLength: 8 }),
    async (actions, ranges) => {
      const services = await createTestServices();
      for (const action of actions) await runAction(services, action).catch(ignoreRefusal);
      const tasks = (await readTable(services, 'Task')) as Task[];
      const occurrences = await readResolvedOccurrences(services);

      for (const range of ranges) {
        const statistics = await getWindowStatistics(services.connection, range);
        expect(statistics).toMatchObject(computeReferenceStatistics(tasks, occurrences, range));
      }
    },
  );

  await fc.assert(property, { seed: 20270201, numRuns: 12 });
});
