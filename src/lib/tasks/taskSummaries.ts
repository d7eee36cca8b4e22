import { formatCount } from '@/lib/text';
import type { SqlExecutor } from '@/services/Database';

import { listTasks } from './sql';
import type { Task } from './types';

export interface TaskSummary extends Task {
  checkInCount: number;
}

/** Returns the names used for task blocks, in alphabetical order. */
export async function listTaskSummaries(executor: SqlExecutor): Promise<TaskSummary[]> {
  const tasks = await listTasks(executor, 'task');
  const rows = await executor.getRows<{ id: string; checkInCount: number }>(
    'SELECT id, (SELECT count(*) FROM CheckIn WHERE taskId = Task.id) AS checkInCount FROM Task',
  );
  const checkInCounts = new Map(rows.map((row) => [row.id, row.checkInCount]));
  const collator = new Intl.Collator();

  return tasks
    .map((task) => ({ ...task, checkInCount: checkInCounts.get(task.id) ?? 0 }))
    .sort((first, second) => collator.compare(first.name, second.name));
}

/** Returns "No check-ins yet", "1 check-in" or "Goal · 12 check-ins". */
export function formatTaskDetails({ checkInCount, isGoal }: TaskSummary): string {
  const countText = checkInCount === 0 ? 'No check-ins yet' : formatCount(checkInCount, 'check-in');
  return isGoal ? `Goal · ${countText}` : countText;
}
