import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { getToday, readTable } from '@dev/testing/scheduleHelpers';
import { applyScheduleOperation, createOperationsArbitrary } from '@dev/testing/scheduleOperations';
import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import type { CheckIn } from '@/lib/checkIns/types';
import { addDays, type DateRange, getEnclosingRange } from '@/lib/date/localDate';
import { hasEnded } from '@/lib/schedule/status';
import type { BlockOccurrence } from '@/lib/schedule/types';
import type { Task } from '@/lib/tasks/types';

import { getWindowStatistics } from './getWindowStatistics';

/** More than the five tasks that `topStreaks` holds. */
const TASK_NAMES = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];

/** An end of a window, near a check-in so that windows cut through streaks. */
const boundaryArbitrary = fc.record({
  checkInIndex: fc.nat(),
  dayOffset: fc.integer({ min: -2, max: 2 }),
});

type ResolvedOccurrence = BlockOccurrence & { isDone: boolean; isMissed: boolean };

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
  const days = Object.entries(groupBy(taskOccurrences, 'date'))
    .map(([date, occurrences]) => ({
      date,
      isDone: occurrences.some((occurrence) => occurrence.isDone),
      isMissed: occurrences.every((occurrence) => occurrence.isMissed),
    }))
    .filter((day) => day.isDone || day.isMissed);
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
    createOperationsArbitrary(TASK_NAMES, { minLength: 40, maxLength: 90 }),
    fc.array(fc.tuple(boundaryArbitrary, boundaryArbitrary), { minLength: 8, maxLength: 8 }),
    async (operations, windows) => {
      const services = await createTestServices();
      for (const operation of operations) await applyScheduleOperation(services, operation);
      const tasks = (await readTable(services, 'Task')) as Task[];
      const occurrences = await readResolvedOccurrences(services);
      const doneDates = occurrences.filter(({ isDone }) => isDone).map(({ date }) => date);

      for (const boundaries of windows) {
        const range = getEnclosingRange(
          boundaries.map(({ checkInIndex, dayOffset }) =>
            addDays(doneDates[checkInIndex % doneDates.length] ?? getToday(services), dayOffset),
          ),
        ) as DateRange;
        const statistics = await getWindowStatistics(services.connection, range);
        expect(statistics).toMatchObject(computeReferenceStatistics(tasks, occurrences, range));
      }
    },
  );

  await fc.assert(property, { seed: 20270201, numRuns: 25 });
});
