import { upsertRows } from '@/database/tables';
import { AppError } from '@/lib/errors/AppError';
import { isValidTaskName, TASK_NAME_MAX_LENGTH } from '@/lib/tasks/names';
import { findTaskByName } from '@/lib/tasks/sql';
import type { Task } from '@/lib/tasks/types';
import { cleanText, countCodePoints, toCaseFoldedKey } from '@/lib/text';
import type { Services } from '@/services';
import type { SqlExecutor } from '@/services/Database';

import { getTask } from './common/getTask';

export interface UpdateTaskRequest extends Pick<Task, 'name' | 'color'> {
  taskId: string;
}

async function assertCanRename(executor: SqlExecutor, taskId: string, name: string): Promise<void> {
  if (!isValidTaskName(name)) {
    throw new AppError(
      { code: 'invalid_task_name' },
      `name length (${countCodePoints(name)}) must be 1 to ${TASK_NAME_MAX_LENGTH}`,
    );
  }
  const existingTask = await findTaskByName(executor, name);
  if (existingTask && existingTask.id !== taskId) {
    throw new AppError(
      { code: 'duplicate_task_name' },
      `name ("${name}") has the nameKey of task ${existingTask.id}`,
    );
  }
}

/** Renames and recolours a task, and with it all of its blocks and check-ins. */
export function updateTask(services: Services, request: UpdateTaskRequest): Promise<Task> {
  return services.database.runTransaction(async (executor) => {
    const task = await getTask(executor, request.taskId);
    const name = cleanText(request.name);
    await assertCanRename(executor, task.id, name);

    const updatedTask = { ...task, name, nameKey: toCaseFoldedKey(name), color: request.color };
    await upsertRows(executor, 'Task', [updatedTask]);
    return updatedTask;
  });
}
