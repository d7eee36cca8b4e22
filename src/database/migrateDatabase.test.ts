import { createTestServices } from '@dev/testing/createTestServices';
import { launchApp } from '@dev/testing/launchApp';
import { type MemoryConnection, openMemoryConnection } from '@dev/testing/openMemoryConnection';
import { readFixture } from '@dev/testing/readFixture';
import { listBlockSummaries } from '@dev/testing/scheduleHelpers';

import type { Database } from '@/services/Database';

import { createDatabase } from './createDatabase';
import { migrateDatabase, UnsupportedSchemaVersionError } from './migrateDatabase';

const CREATE_TABLE = 'CREATE TABLE Note (text TEXT)';
const INSERT_ROW = `INSERT INTO Note VALUES ('first')`;
const SELECT_SCHEMA = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

let connection: MemoryConnection;
let database: Database;

beforeEach(async () => {
  connection = await openMemoryConnection();
  database = createDatabase(() => Promise.resolve(connection));
});

it('runs each migration once', async () => {
  await migrateDatabase(database, [CREATE_TABLE]);
  await migrateDatabase(database, [CREATE_TABLE, INSERT_ROW]);
  await migrateDatabase(database, [CREATE_TABLE, INSERT_ROW]);

  expect(await connection.getRows('SELECT * FROM Note')).toEqual([{ text: 'first' }]);
});

it('rolls back a failed migration together with its version', async () => {
  const migrations = [CREATE_TABLE, `${INSERT_ROW}; DROP TABLE Missing`];

  await expect(migrateDatabase(database, migrations)).rejects.toThrow('no such table');

  expect(await connection.getRows('SELECT * FROM Note')).toEqual([]);
  expect(await connection.getRows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

it('refuses a newer version and leaves its file untouched', async () => {
  await migrateDatabase(database, [CREATE_TABLE, INSERT_ROW]);
  const expectedFile = connection.exportFile();

  await expect(migrateDatabase(database, [CREATE_TABLE])).rejects.toThrow(
    UnsupportedSchemaVersionError,
  );

  expect(connection.exportFile()).toEqual(expectedFile);
});

describe('the version 1 fixture', () => {
  it('migrates to the schema of a new installation', async () => {
    const upgraded = await createTestServices(undefined, readFixture('database.sqlite'));
    await migrateDatabase(database);

    expect(await upgraded.connection.getRows(SELECT_SCHEMA)).toEqual(
      await connection.getRows(SELECT_SCHEMA),
    );
  });

  it('launches a year later and continues its series', async () => {
    const services = await createTestServices('2028-02-07T06:00', readFixture('database.sqlite'));

    await launchApp(services);

    expect(await listBlockSummaries(services, '2028-02-07')).toEqual([
      'Run 07:00–07:45',
      'Break 16:00–16:15',
      'Бег/10 км 19:00–20:00',
    ]);
    expect(services.logger.entries).toEqual([]);
  });
});
