import * as v from 'valibot';

import type { AppError } from '@/lib/errors/AppError';
import {
  EARLY_CUTOFF_MIN_LIMITS,
  FILL_DAY_TARGET_HOURS_LIMITS,
  type Settings,
} from '@/lib/settings';

import { createIntegerSchema, dateSchema, timestampSchema } from './fieldSchemas';
import { assertTableIntegrity } from './integrity';
import { assertJsonSize } from './limits';
import { assertNoOverlaps } from './overlaps';
import { createBackupError, createRowError } from './refusals';
import { tablesSchema } from './tableSchemas';

const BACKUP_HEADER = { format: 'goldseam-backup', schemaVersion: 1 };

const headerSchema = v.object({
  format: v.literal(BACKUP_HEADER.format),
  schemaVersion: v.optional(v.unknown()),
});

const settingsSchema = v.object({
  onboarded: v.boolean(),
  appearance: v.picklist(['system', 'light', 'dark']),
  weekStart: v.picklist([0, 1]),
  clockFormat: v.picklist(['24h', '12h']),
  reminderLeadMin: v.picklist([0, 5, 10]),
  blockerEnabled: v.boolean(),
  fillDayTargetHours: createIntegerSchema(FILL_DAY_TARGET_HOURS_LIMITS),
  earlyCutoffMin: createIntegerSchema(EARLY_CUTOFF_MIN_LIMITS),
} satisfies Record<Exclude<keyof Settings, 'blockedAppTokens'>, unknown>);

const backupSchema = v.object({
  exportedAt: timestampSchema,
  generatedThroughDate: v.nullable(dateSchema),
  settings: settingsSchema,
  tables: tablesSchema,
});

export type Backup = v.InferOutput<typeof backupSchema>;

function createIssueError(issue: v.BaseIssue<unknown>): AppError {
  const type = issue.input === undefined ? 'missing' : 'invalid';
  const keys = issue.path?.map(({ key }) => String(key)) ?? [];
  const [, tableName, rowIndex, field = 'row'] = keys;
  if (tableName && rowIndex) return createRowError(tableName, Number(rowIndex), { type, field });

  const problem = { type, field: keys.join('.') } as const;
  return createBackupError(
    { reason: 'invalid_data', problem },
    `${problem.field}: ${issue.message}`,
  );
}

/** Returns `data` without the properties that the format does not define. */
function validateBackup(data: unknown): Backup {
  const result = v.safeParse(backupSchema, data, { abortEarly: true });
  if (!result.success) throw createIssueError(result.issues[0]);
  assertTableIntegrity(result.output.tables);
  assertNoOverlaps(result.output.tables, result.output.generatedThroughDate);
  return result.output;
}

function assertSupportedHeader(data: unknown): void {
  if (!v.is(headerSchema, data)) {
    throw createBackupError({ reason: 'not_a_backup' }, `format is not "${BACKUP_HEADER.format}"`);
  }
  const { schemaVersion } = data;
  if (schemaVersion === BACKUP_HEADER.schemaVersion) return;
  const isNewer = typeof schemaVersion === 'number' && schemaVersion > BACKUP_HEADER.schemaVersion;
  throw createBackupError(
    { reason: isNewer ? 'newer_version' : 'unknown_version' },
    `schemaVersion (${JSON.stringify(schemaVersion)}) is not ${BACKUP_HEADER.schemaVersion}`,
  );
}

function decodeJson(bytes: Uint8Array): unknown {
  try {
    // TextDecoder also removes a byte order mark.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw createBackupError({ reason: 'invalid_json' }, String(error));
  }
}

/** Reads the contents of `backup.json`. Throws an `AppError` that names the first problem. */
export function parseBackup(bytes: Uint8Array): Backup {
  const data = decodeJson(bytes);
  assertSupportedHeader(data);
  return validateBackup(data);
}

/** Returns the contents of `backup.json`. Throws if an import would refuse them. */
export function serializeBackup(backup: Backup): Uint8Array {
  const json = JSON.stringify({ ...BACKUP_HEADER, ...validateBackup(backup) });
  const bytes = new TextEncoder().encode(json);
  assertJsonSize(bytes.length);
  return bytes;
}
