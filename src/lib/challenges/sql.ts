import type { SqlRow } from '@/database/tables';
import { addDays, type LocalDate } from '@/lib/date/localDate';
import { STREAK_LENGTH_SQL } from '@/lib/streaks/sql';
import type { SqlExecutor } from '@/services/Database';

import { KEEP_STREAK_MIN_LENGTH } from './rules';
import type { DailyChallenge, DayActivity, TaskStreak } from './types';

export async function listChallenges(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<DailyChallenge[]> {
  const rows = await executor.getRows<SqlRow<DailyChallenge>>(
    'SELECT * FROM DailyChallenge WHERE date = ? ORDER BY id',
    [date],
  );
  return rows.map((row) => ({ ...row, complete: row.complete === 1 }));
}

export async function hasRewardPick(executor: SqlExecutor, date: LocalDate): Promise<boolean> {
  const rows = await executor.getRows('SELECT 1 FROM RewardPick WHERE date = ?', [date]);
  return rows.length > 0;
}

/** Returns true when some task enters `date` with a streak of `KEEP_STREAK_MIN_LENGTH` or more. */
export async function hasQualifyingStreak(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<boolean> {
  const rows = await executor.getRows(
    `SELECT 1 FROM Task WHERE ${STREAK_LENGTH_SQL} >= ?2 LIMIT 1`,
    [addDays(date, -1), KEEP_STREAK_MIN_LENGTH],
  );
  return rows.length > 0;
}

/** Returns the streaks of `KEEP_STREAK_MIN_LENGTH` or more before `date`, longest first. */
export function listQualifyingStreaks(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<TaskStreak[]> {
  // MATERIALIZED prevents a second evaluation of streakLength for the WHERE clause.
  return executor.getRows<TaskStreak>(
    `WITH TaskStreak AS MATERIALIZED (
       SELECT id AS taskId, name AS taskName, ${STREAK_LENGTH_SQL} AS streakLength FROM Task)
     SELECT * FROM TaskStreak WHERE streakLength >= ?2 ORDER BY streakLength DESC, taskName`,
    [addDays(date, -1), KEEP_STREAK_MIN_LENGTH],
  );
}

export async function getDayActivity(executor: SqlExecutor, date: LocalDate): Promise<DayActivity> {
  const [planned] = await executor.getRows<{ minutes: number | null }>(
    `SELECT sum(endMin - startMin) AS minutes FROM BlockOccurrence
     WHERE date = ? AND kind = 'task' AND cancelled = 0`,
    [date],
  );
  const checkIns = await executor.getRows<DayActivity['checkIns'][number]>(
    `SELECT taskId, Task.name AS taskName, startMin + minutes AS endMin,
            ${STREAK_LENGTH_SQL} AS previousStreakLength
     FROM CheckIn CROSS JOIN Task ON Task.id = CheckIn.taskId
     WHERE CheckIn.date = ?2 ORDER BY startMin`,
    [addDays(date, -1), date],
  );
  return { plannedMinutes: planned?.minutes ?? 0, checkIns };
}
