import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';

import { insertRows, TABLE_COLUMNS } from '@/database/tables';
import { selectChallenges } from '@/lib/challenges/sql';
import { selectOccurrences, selectTemplates } from '@/lib/schedule/sql';
import { selectTasks } from '@/lib/tasks/sql';
import { toCaseFoldedKey } from '@/lib/text';
import type { ProgressListener } from '@/services/Archiver';
import type { SqlExecutor } from '@/services/Database';

import type { BackupTables } from './tableSchemas';

/** Bounds the size of the JSON parameter that `insertRows` binds. */
const INSERT_BATCH_ROW_COUNT = 2000;

export async function readBackupTables(executor: SqlExecutor): Promise<BackupTables> {
  return {
    Task: await selectTasks(executor, ''),
    BlockTemplate: await selectTemplates(executor, ''),
    BlockOccurrence: await selectOccurrences(executor, ''),
    DayOff: await executor.getRows('SELECT * FROM DayOff'),
    CheckIn: await executor.getRows('SELECT * FROM CheckIn'),
    StreakDay: await executor.getRows('SELECT * FROM StreakDay ORDER BY taskId, date'),
    DailyChallenge: await selectChallenges(executor, ''),
    OwnedItem: await executor.getRows('SELECT * FROM OwnedItem'),
    RewardPick: await executor.getRows('SELECT * FROM RewardPick'),
  };
}

/** Inserts `tables` into an empty database, computing the search keys that a backup omits. */
export async function insertBackupTables(
  executor: SqlExecutor,
  tables: BackupTables,
  onProgress: ProgressListener,
): Promise<void> {
  const totalRowCount = sumBy(Object.values(tables), (rows) => rows.length);
  let insertedRowCount = 0;

  async function insertTable<Name extends keyof BackupTables>(
    tableName: Name,
    rows: Parameters<typeof insertRows<Name>>[2],
  ): Promise<void> {
    for (const batch of chunk(rows, INSERT_BATCH_ROW_COUNT)) {
      await insertRows(executor, tableName, batch);
      insertedRowCount += batch.length;
      onProgress(insertedRowCount / totalRowCount);
    }
  }

  const tasks = tables.Task.map((row) => ({ ...row, nameKey: toCaseFoldedKey(row.name) }));
  const checkIns = tables.CheckIn.map((row) => ({
    ...row,
    reflectionKey: toCaseFoldedKey(row.reflection),
  }));

  await insertTable('Task', tasks);
  await insertTable('BlockTemplate', tables.BlockTemplate);
  await insertTable('BlockOccurrence', tables.BlockOccurrence);
  await insertTable('DayOff', tables.DayOff);
  await insertTable('CheckIn', checkIns);
  await insertTable('StreakDay', tables.StreakDay);
  await insertTable('DailyChallenge', tables.DailyChallenge);
  await insertTable('OwnedItem', tables.OwnedItem);
  await insertTable('RewardPick', tables.RewardPick);
}

/** Empties every table but `PendingFileDeletion`, whose files still have to be deleted. */
export function deleteAllRows(executor: SqlExecutor): Promise<void> {
  const statements = Object.keys(TABLE_COLUMNS)
    .filter((tableName) => tableName !== 'PendingFileDeletion')
    .reverse()
    .map((tableName) => `DELETE FROM ${tableName};`);
  return executor.runScript(statements.join(''));
}
