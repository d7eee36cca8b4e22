import { addDays, type LocalDate } from '@/lib/date/localDate';
import { HORIZON_DAYS } from '@/lib/schedule/recurrence';
import type { SqlExecutor } from '@/services/Database';

import type { BlockingOccurrence } from './types';

/**
 * Covers `today` through the horizon. `status` is ignored, because a check-in does not unlock. A day
 * off does not cancel a done occurrence, so its date is excluded separately.
 */
export function listBlockingOccurrences(
  executor: SqlExecutor,
  today: LocalDate,
): Promise<BlockingOccurrence[]> {
  return executor.getRows(
    `SELECT date, startMin, endMin, Task.name AS taskName
     FROM BlockOccurrence CROSS JOIN Task ON Task.id = taskId
     WHERE date BETWEEN ? AND ? AND blockApps = 1 AND cancelled = 0
       AND date NOT IN (SELECT date FROM DayOff)
     ORDER BY date, startMin`,
    [today, addDays(today, HORIZON_DAYS)],
  );
}
