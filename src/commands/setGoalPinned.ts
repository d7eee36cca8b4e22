import { upsertRows } from '@/database/tables';
import { AppError } from '@/lib/errors/AppError';
import { findTask } from '@/lib/tasks/sql';
import type { Task } from '@/lib/tasks/types';
import type { Services } from '@/services';

export interface SetGoalPinnedRequest {
  taskId: string;
  isGoal: boolean;
}

export function setGoalPinned(
  services: Services,
  { taskId, isGoal }: SetGoalPinnedRequest,
): Promise<Task> {
  return services.database.runTransaction(async (executor) => {
    const task = await findTask(executor, taskId);
    if (!task) throw new AppError({ code: 'task_not_found' }, `task ${taskId} does not exist`);

    const goalPinnedAt = isGoal ? services.clock.getNow().toISOString() : null;
    const updatedTask = { ...task, isGoal, goalPinnedAt };
    await upsertRows(executor, 'Task', [updatedTask]);
    return updatedTask;
  });
}
