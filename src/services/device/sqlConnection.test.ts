import { openDatabaseAsync } from 'expo-sqlite';

import { openSqlConnection } from './sqlConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const QUERY = 'SELECT 1 AS value';
const ROWS = [{ value: 1 }];
let statement;
let database;
let connection;

beforeEach(async () => {
  statement = {
    executeAsync: jest.fn().mockResolvedValue({ getAllAsync: () => Promise.resolve(ROWS) }),
    finalizeAsync: jest.fn(),
  };
  database = { execAsync: jest.fn(), prepareAsync: jest.fn().mockResolvedValue(statement) };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  connection = await openSqlConnection('test.db');
});

it('runs a script with execAsync, the only method that runs every statement', async () => {
  await connection.runScript('SELECT 1; SELECT 2;');

  expect(database.execAsync).toHaveBeenCalledWith('SELECT 1; SELECT 2;');
});

it('returns the rows of a query', async () => {
  expect(await connection.getRows(QUERY)).toEqual(ROWS);
});

it('binds the parameters of a statement', async () => {
  await connection.runStatement('DELETE FROM Task WHERE name = ?', [`'; --`]);

  expect(statement.executeAsync).toHaveBeenCalledWith([`'; --`]);
});

it('binds an empty array for omitted parameters, since undefined would count as one', async () => {
  await connection.getRows(QUERY);

  expect(statement.executeAsync).toHaveBeenCalledWith([]);
});

it('prepares a repeated query once', async () => {
  await connection.getRows(QUERY);
  await connection.getRows(QUERY);

  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
});

it('does not share a statement between overlapping queries', async () => {
  await connection.getRows(QUERY);

  await Promise.all([connection.getRows(QUERY), connection.getRows(QUERY)]);

  expect(database.prepareAsync).toHaveBeenCalledTimes(2);
});

describe('when a statement fails', () => {
  beforeEach(() => {
    statement.executeAsync.mockRejectedValueOnce(new Error('database or disk is full'));
  });

  it('rejects with its error', async () => {
    await expect(connection.runStatement('DELETE FROM Task')).rejects.toThrow('disk is full');
  });

  it('replaces the statement for the next run', async () => {
    await connection.runStatement('DELETE FROM Task').catch(() => undefined);

    await connection.runStatement('DELETE FROM Task');

    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
    expect(database.prepareAsync).toHaveBeenCalledTimes(2);
  });
});
