import { openMemoryConnection } from '@dev/testing/openMemoryConnection';

import { createDatabase } from './createDatabase';

async function createNoteDatabase() {
  const database = createDatabase(() => openMemoryConnection());
  await database.runExclusive((executor) => executor.runScript('CREATE TABLE Note (text TEXT)'));
  return database;
}

it('rolls back a failed transaction without affecting a concurrent one', async () => {
  const database = await createNoteDatabase();

  await Promise.allSettled([
    database.runTransaction(async (executor) => {
      await executor.runStatement(`INSERT INTO Note VALUES ('rolled back')`);
      throw new Error('operation failed');
    }),
    database.runTransaction((executor) =>
      executor.runStatement(`INSERT INTO Note VALUES ('committed')`),
    ),
  ]);

  const rows = await database.runExclusive((executor) => executor.getRows('SELECT * FROM Note'));
  expect(rows).toEqual([{ text: 'committed' }]);
});

it('reports SQLITE_FULL rather than the failure of the rollback after it', async () => {
  const database = await createNoteDatabase();
  await database.runExclusive((executor) => executor.runScript('PRAGMA max_page_count = 1'));

  const transaction = database.runTransaction((executor) =>
    executor.runStatement('INSERT INTO Note VALUES (?)', ['a'.repeat(100_000)]),
  );

  await expect(transaction).rejects.toThrow('disk is full');
});

it('opens the connection again after a failed attempt', async () => {
  const openConnection = jest
    .fn(() => openMemoryConnection())
    .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  const database = createDatabase(openConnection);
  await expect(database.runExclusive((executor) => executor.getRows('SELECT 1'))).rejects.toThrow();

  const rows = await database.runExclusive((executor) => executor.getRows('PRAGMA foreign_keys'));

  expect(rows).toEqual([{ foreign_keys: 1 }]);
});
