import type { Database, SqlExecutor, SqlOperation } from '@/services/Database';

import { createSerialQueue } from './createSerialQueue';

const CONNECTION_PRAGMAS = 'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;';

async function runInTransaction<Result>(
  executor: SqlExecutor,
  operation: SqlOperation<Result>,
): Promise<Result> {
  await executor.runScript('BEGIN');
  try {
    const result = await operation(executor);
    await executor.runScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails. expo-sqlite's
    // withTransactionAsync would report that failure instead of `error`.
    await executor.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** The first operation opens the connection; after a failed open, the next operation retries. */
export function createDatabase(openConnection: () => Promise<SqlExecutor>): Database {
  const enqueueOperation = createSerialQueue();
  let connection: SqlExecutor | undefined;

  async function getConnection(): Promise<SqlExecutor> {
    if (!connection) {
      const newConnection = await openConnection();
      await newConnection.runScript(CONNECTION_PRAGMAS);
      connection = newConnection;
    }
    return connection;
  }

  return {
    runExclusive: (operation) => enqueueOperation(async () => operation(await getConnection())),
    runTransaction: (operation) =>
      enqueueOperation(async () => runInTransaction(await getConnection(), operation)),
  };
}
