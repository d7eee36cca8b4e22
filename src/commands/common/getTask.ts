import { AppError } from '@/lib/errors/AppError';
import { findTask } from '@/lib/tasks/sql';
import type { Task } from '@/lib/tasks/types';
import type { SqlExecutor } from '@/services/Database';

export async function getTask(executor: SqlExecutor, taskId: string): Promise<Task> {
  const task = await findTask(executor, taskId);
  if (task) return task;
  throw new AppError({ code: 'task_not_found' }, `task ${taskId} does not exist`);
}
