import type { SqlRow } from '@/database/tables';
import { addDays, type LocalDate } from '@/lib/date/localDate';
import { STREAK_LENGTH_SQL } from '@/lib/streaks/sql';
import type { SqlExecutor, SqlValue } from '@/services/Database';

import { KEEP_STREAK_MIN_LENGTH } from './rules';
import type { DailyChallenge, DayActivity, QualifyingStreak } from './types';

export async function selectChallenges(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<DailyChallenge[]> {
  const sql = `SELECT * FROM DailyChallenge ${clauses}`;
  const rows = await executor.getRows<SqlRow<DailyChallenge>>(sql, parameters);
  return rows.map((row) => ({ ...row, complete: row.complete === 1 }));
}

export function listChallenges(executor: SqlExecutor, date: LocalDate): Promise<DailyChallenge[]> {
  return selectChallenges(executor, 'WHERE date = ? ORDER BY id', [date]);
}

/** Returns the streaks of `KEEP_STREAK_MIN_LENGTH` or more before `date`, longest first. */
export function listQualifyingStreaks(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<QualifyingStreak[]> {
  // MATERIALIZED prevents a second evaluation of streakLength for the WHERE clause.
  return executor.getRows<QualifyingStreak>(
    `WITH Streak AS MATERIALIZED (
       SELECT id AS taskId, name AS taskName, ${STREAK_LENGTH_SQL} AS streakLength FROM Task)
     SELECT * FROM Streak WHERE streakLength >= ?2 ORDER BY streakLength DESC, taskName`,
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
