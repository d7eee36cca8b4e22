import differenceBy from 'lodash/differenceBy';

import { listTasks } from '@/lib/tasks/sql';
import { formatCount } from '@/lib/text';
import type { SqlExecutor } from '@/services/Database';

import type { BackupTables } from './tableSchemas';

export interface DataSummary {
  /** Excludes names that only breaks use. */
  taskCount: number;
  checkInCount: number;
  photoCount: number;
}

export async function getStoredDataSummary(executor: SqlExecutor): Promise<DataSummary> {
  const tasks = await listTasks(executor, 'task');
  const [counts = { checkInCount: 0, photoCount: 0 }] = await executor.getRows<
    Omit<DataSummary, 'taskCount'>
  >('SELECT count(*) AS checkInCount, count(photoPath) AS photoCount FROM CheckIn');
  return { taskCount: tasks.length, ...counts };
}

/** Returns the number of stored check-ins that `tables` lacks. */
export async function countLostCheckIns(
  executor: SqlExecutor,
  tables: BackupTables,
): Promise<number> {
  const storedCheckIns = await executor.getRows<{ id: string }>('SELECT id FROM CheckIn');
  return differenceBy(storedCheckIns, tables.CheckIn, 'id').length;
}

export function getBackupSummary(tables: BackupTables, photoCount: number): DataSummary {
  const blocks = [...tables.BlockTemplate, ...tables.BlockOccurrence];
  const taskIds = new Set([
    ...tables.Task.filter((task) => task.lastUsedKind === 'task').map((task) => task.id),
    ...blocks.filter((block) => block.kind === 'task').map((block) => block.taskId),
  ]);
  return { taskCount: taskIds.size, checkInCount: tables.CheckIn.length, photoCount };
}

/** Returns "2 tasks, 40 check-ins and 1 photo". */
export function formatDataSummary({ taskCount, checkInCount, photoCount }: DataSummary): string {
  return `${formatCount(taskCount, 'task')}, ${formatCount(checkInCount, 'check-in')} and ${formatCount(photoCount, 'photo')}`;
}
