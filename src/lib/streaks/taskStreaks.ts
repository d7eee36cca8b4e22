import sortBy from 'lodash/sortBy';

import type { LocalDate } from '@/lib/date/localDate';
import type { SqlExecutor, SqlValue } from '@/services/Database';

import { STREAK_LENGTH_SQL } from './sql';
import type { StreakDay, TaskDate, TaskStreak } from './types';

/** At least the number of beads that fit on the widest card. */
const RECENT_DAY_COUNT = 16;

type TaskStreakRow = Omit<TaskStreak, 'recentDays'> & { recentDays: string };

async function selectTaskStreaks(
  executor: SqlExecutor,
  clauses: string,
  parameters: [throughDate: LocalDate, ...clauseParameters: SqlValue[]],
): Promise<TaskStreak[]> {
  const rows = await executor.getRows<TaskStreakRow>(
    `SELECT id AS taskId, name AS taskName, color, goalPinnedAt,
            ${STREAK_LENGTH_SQL} AS streakLength,
            (SELECT json_group_array(json_object('taskId', taskId, 'date', date, 'state', state))
             FROM (SELECT * FROM StreakDay WHERE taskId = Task.id AND date <= ?1
                   ORDER BY date DESC LIMIT ${RECENT_DAY_COUNT})) AS recentDays
     FROM Task ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    recentDays: sortBy(JSON.parse(row.recentDays) as StreakDay[], 'date'),
  }));
}

/** Returns the task's streak through `date`, or null when the task does not exist. */
export async function findTaskStreak(
  executor: SqlExecutor,
  { taskId, date }: TaskDate,
): Promise<TaskStreak | null> {
  const [streak] = await selectTaskStreaks(executor, 'WHERE id = ?2', [date, taskId]);
  return streak ?? null;
}

/** Returns the streaks of the pinned tasks through `date`, earliest pinned first. */
export function listPinnedTaskStreaks(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<TaskStreak[]> {
  return selectTaskStreaks(executor, 'WHERE isGoal = 1 ORDER BY goalPinnedAt, rowid', [date]);
}
