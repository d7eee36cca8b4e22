import type { Database } from '@/services/Database';

import { INITIAL_SCHEMA } from './migrations/001-initialSchema';
import { ADD_CANCELLED_WITH_FIRST_HALF } from './migrations/002-cancelledWithFirstHalf';

/** The entry at index N upgrades version N to N + 1. A released entry is never edited. */
const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA, ADD_CANCELLED_WITH_FIRST_HALF];

export class UnsupportedSchemaVersionError extends Error {}

export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const [row] = await database.runExclusive((executor) =>
    executor.getRows<{ user_version: number }>('PRAGMA user_version'),
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new UnsupportedSchemaVersionError(
      `user_version (${storedVersion}) exceeds the supported version (${migrations.length})`,
    );
  }

  for (const [index, sql] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction(async (executor) => {
      await executor.runScript(sql);
      await executor.runScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
