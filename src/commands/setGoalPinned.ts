import { upsertRows } from '@/database/tables';
import type { Task } from '@/lib/tasks/types';
import type { Services } from '@/services';

import { getTask } from './common/getTask';

export interface SetGoalPinnedRequest {
  taskId: string;
  isGoal: boolean;
  /** Defaults to now. Undo passes the earlier value, which restores the goal's list position. */
  pinnedAt?: string;
}

export function setGoalPinned(
  services: Services,
  { taskId, isGoal, pinnedAt }: SetGoalPinnedRequest,
): Promise<Task> {
  return services.database.runTransaction(async (executor) => {
    const task = await getTask(executor, taskId);
    const goalPinnedAt = isGoal ? (pinnedAt ?? services.clock.getNow().toISOString()) : null;
    const updatedTask = { ...task, isGoal, goalPinnedAt };
    await upsertRows(executor, 'Task', [updatedTask]);
    return updatedTask;
  });
}
