import { type DateRange, type LocalDate, MAX_DATE } from '@/lib/date/localDate';
import type { SqlExecutor } from '@/services/Database';

import type { StreakDay } from './types';

/** Computes the task's `done` and `missed` days in `range` from its occurrences. */
export function computeDayOutcomes(
  executor: SqlExecutor,
  taskId: string,
  range: DateRange,
): Promise<StreakDay[]> {
  return executor.getRows<StreakDay>(
    `SELECT taskId, date, iif(max(status = 'done'), 'done', 'missed') AS state
     FROM BlockOccurrence
     WHERE taskId = ? AND kind = 'task' AND date BETWEEN ? AND ?
       AND (cancelled = 0 OR status = 'done')
     GROUP BY date
     HAVING max(status = 'done') OR min(status = 'missed')`,
    [taskId, range.startDate, range.endDate],
  );
}

/** Returns up to two stored days on each side of `range`, in chronological order. */
export function listAdjacentStreakDays(
  executor: SqlExecutor,
  taskId: string,
  range: DateRange,
): Promise<StreakDay[]> {
  return executor.getRows<StreakDay>(
    `SELECT * FROM (SELECT * FROM StreakDay WHERE taskId = ?1 AND date < ?2 ORDER BY date DESC LIMIT 2)
     UNION ALL
     SELECT * FROM (SELECT * FROM StreakDay WHERE taskId = ?1 AND date > ?3 ORDER BY date LIMIT 2)
     ORDER BY date`,
    [taskId, range.startDate, range.endDate],
  );
}

export function deleteStreakDays(
  executor: SqlExecutor,
  taskId: string,
  range: DateRange,
): Promise<void> {
  return executor.runStatement('DELETE FROM StreakDay WHERE taskId = ? AND date BETWEEN ? AND ?', [
    taskId,
    range.startDate,
    range.endDate,
  ]);
}

export async function findPreviousStreakDay(
  executor: SqlExecutor,
  taskId: string,
  date: LocalDate,
): Promise<StreakDay | undefined> {
  const [streakDay] = await executor.getRows<StreakDay>(
    'SELECT * FROM StreakDay WHERE taskId = ? AND date < ? ORDER BY date DESC LIMIT 1',
    [taskId, date],
  );
  return streakDay;
}

/**
 * An SQL expression for the streak of `Task.id` through the date bound as `?1`. The count
 * starts after the latest missed day other than the last day, which the next check-in can mend.
 */
export const STREAK_LENGTH_SQL = `(
  SELECT count(*) FROM StreakDay
  WHERE taskId = Task.id AND state != 'missed' AND date <= ?1 AND date > ifnull((
    SELECT max(date) FROM StreakDay
    WHERE taskId = Task.id AND state = 'missed' AND date < (
      SELECT max(date) FROM StreakDay WHERE taskId = Task.id AND date <= ?1)), ''))`;

export async function getStreakLength(
  executor: SqlExecutor,
  taskId: string,
  throughDate: LocalDate,
): Promise<number> {
  const [row] = await executor.getRows<{ streakLength: number }>(
    `SELECT ${STREAK_LENGTH_SQL} AS streakLength FROM Task WHERE id = ?2`,
    [throughDate, taskId],
  );
  return row?.streakLength ?? 0;
}

/** Returns the longest run of done or mended days: the largest row count between two missed days. */
export async function getBestStreakLength(executor: SqlExecutor, taskId: string): Promise<number> {
  const [row] = await executor.getRows<{ streakLength: number }>(
    `SELECT max((
       SELECT count(*) FROM StreakDay
       WHERE taskId = ?1 AND date > Boundary.date AND date < ifnull((
         SELECT min(date) FROM StreakDay
         WHERE taskId = ?1 AND state = 'missed' AND date > Boundary.date), '${MAX_DATE}')
     )) AS streakLength
     FROM (
       SELECT '' AS date
       UNION ALL SELECT date FROM StreakDay WHERE taskId = ?1 AND state = 'missed'
     ) AS Boundary`,
    [taskId],
  );
  return row?.streakLength ?? 0;
}

export const STREAK_DAY_PAGE_SIZE = 20;

/** Returns up to `STREAK_DAY_PAGE_SIZE` days on or before `throughDate`, newest first. */
export function listStreakDayPage(
  executor: SqlExecutor,
  taskId: string,
  throughDate: LocalDate,
): Promise<StreakDay[]> {
  return executor.getRows<StreakDay>(
    `SELECT * FROM StreakDay WHERE taskId = ? AND date <= ?
     ORDER BY date DESC LIMIT ${STREAK_DAY_PAGE_SIZE}`,
    [taskId, throughDate],
  );
}
