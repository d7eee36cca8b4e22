import initSqlJs from 'sql.js';

import type { SqlExecutor, SqlValue } from '@/services/Database';

export interface MemoryConnection extends SqlExecutor {
  /** Returns the database file. sql.js reopens the connection, which resets its pragmas. */
  exportFile(): Uint8Array;
}

/** Opens SQLite, compiled to WebAssembly, on `fileBytes` or on an empty database. */
export async function openMemoryConnection(fileBytes?: Uint8Array): Promise<MemoryConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);

  function readRows<Row>(sql: string, parameters?: SqlValue[]): Row[] {
    const statement = database.prepare(sql, parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    statement.free();
    return rows;
  }

  return {
    runScript: (sql) => Promise.resolve().then(() => void database.exec(sql)),
    runStatement: (sql, parameters) =>
      Promise.resolve().then(() => void database.run(sql, parameters)),
    getRows: (sql, parameters) => Promise.resolve().then(() => readRows(sql, parameters)),
    exportFile: () => database.export(),
  };
}
