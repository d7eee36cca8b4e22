import { addDays, DAYS_PER_WEEK, type LocalDate } from '@/lib/date/localDate';
import { listOccurrences } from '@/lib/schedule/occurrences';
import { getBestStreakLength } from '@/lib/streaks/sql';
import { findTaskStreak, listPinnedTaskStreaks } from '@/lib/streaks/taskStreaks';
import type { TaskDate, TaskStreak } from '@/lib/streaks/types';
import type { SqlExecutor } from '@/services/Database';

import { HEATMAP_WEEK_COUNT } from './heatmap';
import { filterTaskOccurrences, findFirstOccurrence } from './nextOccurrence';
import { getGoalTotals, listHeatmapDays } from './sql';
import type { Goal, GoalDetail } from './types';

async function toGoals(
  executor: SqlExecutor,
  streaks: readonly TaskStreak[],
  today: LocalDate,
): Promise<Goal[]> {
  // A running series recurs within a week, so one read finds the next occurrence of most goals.
  const range = { startDate: addDays(today, -1), endDate: addDays(today, DAYS_PER_WEEK) };
  const nearbyOccurrences = await listOccurrences(executor, range);

  const goals: Goal[] = [];
  for (const streak of streaks) {
    const occurrences = filterTaskOccurrences(nearbyOccurrences, streak.taskId);
    goals.push({
      ...streak,
      nextOccurrence:
        occurrences.find(({ status }) => status === 'open' || status === 'planned') ??
        (await findFirstOccurrence(executor, streak.taskId, addDays(range.endDate, 1))),
      lastMissedOccurrence: occurrences.findLast(({ status }) => status === 'missed') ?? null,
    });
  }
  return goals;
}

export async function listGoals(executor: SqlExecutor, today: LocalDate): Promise<Goal[]> {
  return toGoals(executor, await listPinnedTaskStreaks(executor, today), today);
}

/** Returns the record of any task, pinned or not, or null when the task does not exist. */
export async function findGoalDetail(
  executor: SqlExecutor,
  { taskId, date }: TaskDate,
): Promise<GoalDetail | null> {
  const streak = await findTaskStreak(executor, { taskId, date });
  const [goal] = streak ? await toGoals(executor, [streak], date) : [];
  if (!goal) return null;

  // This range contains the heatmap's first column under either week start.
  const startDate = addDays(date, 1 - HEATMAP_WEEK_COUNT * DAYS_PER_WEEK);
  return {
    ...goal,
    ...(await getGoalTotals(executor, taskId)),
    bestStreakLength: await getBestStreakLength(executor, taskId),
    heatmapDays: await listHeatmapDays(executor, taskId, { startDate, endDate: date }),
  };
}
