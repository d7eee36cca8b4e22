import type { TableName } from '@/database/tables';

import type { TestServices } from './createTestServices';

/** Makes every later insert into `tableName` fail with the message of SQLITE_FULL. */
export function simulateFullDiskOnInsert(
  { connection }: TestServices,
  tableName: TableName,
): Promise<void> {
  return connection.runScript(
    `CREATE TRIGGER failInsert BEFORE INSERT ON ${tableName}
     BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );
}
