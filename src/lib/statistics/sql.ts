import { addDays, type DateRange, type LocalDate } from '@/lib/date/localDate';
import { MINUTES_PER_HOUR } from '@/lib/date/localTime';
import type { SqlExecutor } from '@/services/Database';

import type { HourTotal, TopStreak } from './types';

const TOP_STREAK_COUNT = 5;

/** Returns one row for each hour that has a check-in in `range`. */
export function listHourTotals(executor: SqlExecutor, range: DateRange): Promise<HourTotal[]> {
  return executor.getRows<HourTotal>(
    `SELECT startMin / ${MINUTES_PER_HOUR} AS hour, count(*) AS checkInCount, sum(minutes) AS minutes
     FROM CheckIn WHERE date BETWEEN ? AND ? GROUP BY hour`,
    [range.startDate, range.endDate],
  );
}

export async function countMissedOccurrences(
  executor: SqlExecutor,
  range: DateRange,
): Promise<number> {
  const [row] = await executor.getRows<{ missedCount: number }>(
    `SELECT count(*) AS missedCount FROM BlockOccurrence
     WHERE kind = 'task' AND cancelled = 0 AND status = 'missed' AND date BETWEEN ? AND ?`,
    [range.startDate, range.endDate],
  );
  return row?.missedCount ?? 0;
}

export async function findFirstCheckInDate(executor: SqlExecutor): Promise<LocalDate | null> {
  const [row] = await executor.getRows<{ date: LocalDate }>(
    'SELECT date FROM CheckIn ORDER BY date LIMIT 1',
  );
  return row?.date ?? null;
}

/**
 * Returns the longest streaks inside `range`, one for each task, with ties in name order. A run is
 * the streak days strictly between two consecutive boundaries, and a boundary is a missed day or
 * the date next to either end of `range`.
 */
export function listTopStreaks(executor: SqlExecutor, range: DateRange): Promise<TopStreak[]> {
  // CROSS JOIN keeps Task as the outer loop, so each task's missed days are one index range.
  // MATERIALIZED counts each run once, instead of once for each use of streakLength.
  return executor.getRows<TopStreak>(
    `WITH Boundary AS (
       SELECT id AS taskId, ?1 AS date FROM Task
       UNION ALL
       SELECT taskId, date FROM Task CROSS JOIN StreakDay ON taskId = Task.id
       WHERE state = 'missed' AND date > ?1 AND date < ?2
     ), Run AS (
       SELECT taskId, date AS lowerBound,
         lead(date, 1, ?2) OVER (PARTITION BY taskId ORDER BY date) AS upperBound
       FROM Boundary
     ), LongestRun AS MATERIALIZED (
       SELECT taskId, max((
         SELECT count(*) FROM StreakDay
         WHERE taskId = Run.taskId AND date > lowerBound AND date < upperBound
       )) AS streakLength
       FROM Run GROUP BY taskId
     )
     SELECT taskId, name AS taskName, color, streakLength
     FROM LongestRun JOIN Task ON Task.id = taskId WHERE streakLength > 0
     ORDER BY streakLength DESC, nameKey LIMIT ${TOP_STREAK_COUNT}`,
    [addDays(range.startDate, -1), addDays(range.endDate, 1)],
  );
}
