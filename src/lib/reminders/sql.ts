import { type LocalDate, MAX_DATE } from '@/lib/date/localDate';
import type { SqlExecutor } from '@/services/Database';

/**
 * Returns the first date from `fromDate` that has a stored planned task or lies within a recurring
 * task's date range, and null when there is no such date.
 */
export async function findNextTaskDate(
  executor: SqlExecutor,
  fromDate: LocalDate,
): Promise<LocalDate | null> {
  const [row] = await executor.getRows<{ date: LocalDate | null }>(
    `SELECT min(date) AS date FROM (
       SELECT min(date) AS date FROM BlockOccurrence
       WHERE kind = 'task' AND cancelled = 0 AND status = 'planned' AND date >= ?1
       UNION ALL
       SELECT max(startDate, ?1) FROM BlockTemplate
       WHERE recurrence != 'none' AND ifnull(endDate, '${MAX_DATE}') >= ?1 AND kind = 'task')`,
    [fromDate],
  );
  return row?.date ?? null;
}
