import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlExecutor, SqlValue } from '../Database';

export const DATABASE_NAME = 'goldseam.db';

export async function openSqlConnection(databaseName: string): Promise<SqlExecutor> {
  const connection = await openDatabaseAsync(databaseName);
  // Reuse saves two native calls per query. A statement has one cursor, so it leaves while it runs.
  const idleStatementsBySql = new Map<string, SQLiteStatement>();

  async function getRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const idleStatement = idleStatementsBySql.get(sql);
    idleStatementsBySql.delete(sql);
    const statement = idleStatement ?? (await connection.prepareAsync(sql));
    try {
      const cursor = await statement.executeAsync<Row>(parameters);
      const rows = await cursor.getAllAsync();
      idleStatementsBySql.set(sql, statement);
      return rows;
    } catch (error) {
      await statement.finalizeAsync();
      throw error;
    }
  }

  return {
    runScript: (sql) => connection.execAsync(sql),
    async runStatement(sql, parameters) {
      await getRows(sql, parameters);
    },
    getRows,
  };
}
