import { type LocalDate, toSingleDateRange } from '@/lib/date/localDate';
import type { SqlExecutor } from '@/services/Database';

import { getMendableDate } from './mending';
import { listAdjacentStreakDays } from './sql';
import type { TaskDate } from './types';

/** Returns the missed day that a check-in of the task on `date` would mend. */
export async function findMendableDate(
  executor: SqlExecutor,
  { taskId, date }: TaskDate,
): Promise<LocalDate | null> {
  const adjacentDays = await listAdjacentStreakDays(executor, taskId, toSingleDateRange(date));
  return getMendableDate(adjacentDays.filter((day) => day.date < date)) ?? null;
}
