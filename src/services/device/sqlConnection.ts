import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlExecutor } from '../Database';

export const DATABASE_NAME = 'goldseam.db';

export async function openSqlConnection(databaseName: string): Promise<SqlExecutor> {
  const connection = await openDatabaseAsync(databaseName);
  return {
    runScript: (sql) => connection.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    getRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };
}
