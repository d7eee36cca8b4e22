import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { openSqlConnection } from './sqlConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function openConnection(database: Partial<SQLiteDatabase>) {
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as SQLiteDatabase);
  return openSqlConnection('test.db');
}

it('runs a script with execAsync, the only method that runs every statement', async () => {
  const execAsync = jest.fn();
  const connection = await openConnection({ execAsync });

  await connection.runScript('SELECT 1; SELECT 2;');

  expect(execAsync).toHaveBeenCalledWith('SELECT 1; SELECT 2;');
});

it('binds the parameters of a statement', async () => {
  const runAsync = jest.fn();
  const connection = await openConnection({ runAsync });

  await connection.runStatement('DELETE FROM Task WHERE name = ?', [`'; --`]);

  expect(runAsync).toHaveBeenCalledWith('DELETE FROM Task WHERE name = ?', [`'; --`]);
});

it('binds an empty array for omitted parameters, since undefined would count as one', async () => {
  const getAllAsync = jest.fn().mockResolvedValue([{ value: 1 }]);
  const connection = await openConnection({ getAllAsync });

  expect(await connection.getRows('SELECT 1 AS value')).toEqual([{ value: 1 }]);
  expect(getAllAsync).toHaveBeenCalledWith('SELECT 1 AS value', []);
});

it('rejects when a statement fails', async () => {
  const runAsync = jest.fn().mockRejectedValue(new Error('database or disk is full'));
  const connection = await openConnection({ runAsync });

  await expect(connection.runStatement('DELETE FROM Task')).rejects.toThrow('disk is full');
});
