import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { upsertRows } from '@/database/tables';
import { type DateRange, getEnclosingRange } from '@/lib/date/localDate';
import type { SqlExecutor } from '@/services/Database';

import { resolveMendedDays } from './mending';
import { computeDayOutcomes, deleteStreakDays, listAdjacentStreakDays } from './sql';
import type { TaskDate } from './types';

async function updateTaskStreakDays(
  executor: SqlExecutor,
  taskId: string,
  range: DateRange,
): Promise<void> {
  const outcomes = await computeDayOutcomes(executor, taskId, range);
  const adjacentDays = await listAdjacentStreakDays(executor, taskId, range);
  const days = resolveMendedDays(sortBy([...adjacentDays, ...outcomes], 'date'));

  // A state depends on both neighbours, so the nearest day on each side of `range` can change.
  // The second nearest is only context and is not written.
  const firstDate = adjacentDays.findLast(({ date }) => date < range.startDate)?.date;
  const lastDate = adjacentDays.find(({ date }) => date > range.endDate)?.date;
  const affectedDays = days.filter(
    ({ date }) => date >= (firstDate ?? range.startDate) && date <= (lastDate ?? range.endDate),
  );

  await deleteStreakDays(executor, taskId, range);
  await upsertRows(executor, 'StreakDay', affectedDays);
}

/** Recomputes the streak days that a change of the occurrences on `taskDates` can affect. */
export async function updateStreakDays(
  executor: SqlExecutor,
  taskDates: readonly TaskDate[],
): Promise<void> {
  for (const [taskId, entries] of Object.entries(groupBy(taskDates, 'taskId'))) {
    const range = getEnclosingRange(entries.map((entry) => entry.date));
    if (range) await updateTaskStreakDays(executor, taskId, range);
  }
}
