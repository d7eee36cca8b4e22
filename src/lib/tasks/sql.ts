import type { SqlRow } from '@/database/tables';
import type { BlockKind } from '@/lib/schedule/types';
import { toCaseFoldedKey } from '@/lib/text';
import type { SqlExecutor, SqlValue } from '@/services/Database';

import type { Task } from './types';

export async function selectTasks(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<Task[]> {
  const rows = await executor.getRows<SqlRow<Task>>(`SELECT * FROM Task ${clauses}`, parameters);
  return rows.map((row) => ({ ...row, isGoal: row.isGoal === 1 }));
}

export async function findTask(executor: SqlExecutor, taskId: string): Promise<Task | null> {
  const [task] = await selectTasks(executor, 'WHERE id = ?', [taskId]);
  return task ?? null;
}

export async function findTaskByName(executor: SqlExecutor, name: string): Promise<Task | null> {
  const [task] = await selectTasks(executor, 'WHERE nameKey = ?', [toCaseFoldedKey(name)]);
  return task ?? null;
}

/** Returns the names used for blocks of `kind`, most recently used first. */
export function listTasks(executor: SqlExecutor, kind: BlockKind): Promise<Task[]> {
  return selectTasks(
    executor,
    `WHERE lastUsedKind = ?1
        OR EXISTS (SELECT 1 FROM BlockTemplate WHERE taskId = Task.id AND kind = ?1)
        OR EXISTS (SELECT 1 FROM BlockOccurrence WHERE taskId = Task.id AND kind = ?1)
     ORDER BY lastUsedAt DESC, rowid DESC`,
    [kind],
  );
}

/** Deletes the task unless it is a goal or a template or an occurrence references it. */
export function deleteTaskIfUnused(executor: SqlExecutor, taskId: string): Promise<void> {
  return executor.runStatement(
    `DELETE FROM Task
     WHERE id = ?1 AND isGoal = 0
       AND NOT EXISTS (SELECT 1 FROM BlockTemplate WHERE taskId = ?1)
       AND NOT EXISTS (SELECT 1 FROM BlockOccurrence WHERE taskId = ?1)`,
    [taskId],
  );
}
