import { upsertRows } from '@/database/tables';
import { type BlockInput, getTaskName } from '@/lib/schedule/blockInput';
import { getLeastUsedColor } from '@/lib/tasks/colors';
import { findTaskByName, listTasks } from '@/lib/tasks/sql';
import type { Task } from '@/lib/tasks/types';
import { toCaseFoldedKey } from '@/lib/text';
import type { Services } from '@/services';
import type { SqlExecutor } from '@/services/Database';

/** Finds or creates the task that `input` names, and records its colour and this use. */
export async function saveTask(
  executor: SqlExecutor,
  { clock, random }: Services,
  input: BlockInput,
): Promise<Task> {
  const name = getTaskName(input);
  const timestamp = clock.getNow().toISOString();
  const baseTask = (await findTaskByName(executor, name)) ?? {
    id: random.createUuid(),
    name,
    nameKey: toCaseFoldedKey(name),
    color: getLeastUsedColor(await listTasks(executor, 'task')),
    isGoal: false,
    goalPinnedAt: null,
    createdAt: timestamp,
  };

  const color = input.color ?? baseTask.color;
  const task = { ...baseTask, color, lastUsedAt: timestamp, lastUsedKind: input.kind };
  await upsertRows(executor, 'Task', [task]);
  return task;
}
