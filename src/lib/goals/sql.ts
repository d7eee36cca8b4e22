import type { DateRange } from '@/lib/date/localDate';
import type { SqlExecutor } from '@/services/Database';

import type { GoalTotals, HeatmapDay } from './types';

export async function getGoalTotals(executor: SqlExecutor, taskId: string): Promise<GoalTotals> {
  const [totals] = await executor.getRows<GoalTotals>(
    `SELECT count(*) AS checkInCount, total(minutes) AS totalMinutes,
            (SELECT count(*) FROM StreakDay WHERE taskId = ?1 AND state = 'mended') AS mendedDayCount
     FROM CheckIn WHERE taskId = ?1`,
    [taskId],
  );
  return totals ?? { checkInCount: 0, totalMinutes: 0, mendedDayCount: 0 };
}

/** Returns the task's streak days in `range`, each with the sum of its check-in minutes. */
export function listHeatmapDays(
  executor: SqlExecutor,
  taskId: string,
  range: DateRange,
): Promise<HeatmapDay[]> {
  return executor.getRows<HeatmapDay>(
    `SELECT date, state,
            (SELECT total(minutes) FROM CheckIn WHERE taskId = ?1 AND date = StreakDay.date) AS minutes
     FROM StreakDay WHERE taskId = ?1 AND date BETWEEN ?2 AND ?3 ORDER BY date`,
    [taskId, range.startDate, range.endDate],
  );
}
