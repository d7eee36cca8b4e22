import type { SqlExecutor } from '@/services/Database';

const BLOCK_COLUMNS = ['taskId', 'kind', 'startMin', 'endMin', 'blockApps'] as const;

/** The columns of each table. A table precedes every table that references it. */
export const TABLE_COLUMNS = {
  Task: [
    'id',
    'name',
    'nameKey',
    'color',
    'isGoal',
    'goalPinnedAt',
    'createdAt',
    'lastUsedAt',
    'lastUsedKind',
  ],
  BlockTemplate: [
    'id',
    'seriesId',
    ...BLOCK_COLUMNS,
    'recurrence',
    'weekdays',
    'startDate',
    'endDate',
  ],
  BlockOccurrence: [
    'id',
    'templateId',
    'date',
    ...BLOCK_COLUMNS,
    'overridden',
    'cancelled',
    'cancelledByDayOff',
    'cancelledWithFirstHalf',
    'status',
  ],
  DayOff: ['date'],
  CheckIn: [
    'id',
    'occurrenceId',
    'taskId',
    'date',
    'startMin',
    'minutes',
    'photoPath',
    'reflection',
    'reflectionKey',
    'createdAt',
  ],
  StreakDay: ['taskId', 'date', 'state'],
  DailyChallenge: ['id', 'date', 'type', 'target', 'cutoffMin', 'progress', 'complete'],
  OwnedItem: ['itemId', 'count', 'firstObtainedAt'],
  RewardPick: ['date', 'boxIndex', 'itemId', 'pickedAt'],
  Metadata: ['key', 'value'],
  PendingFileDeletion: ['path'],
} as const;

export type TableName = keyof typeof TABLE_COLUMNS;

type TableRow<Name extends TableName> = Record<(typeof TABLE_COLUMNS)[Name][number], unknown>;

/** `Entity` as SQLite returns it: a boolean is 0 or 1. */
export type SqlRow<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean ? number : Entity[Key];
};

/** Binds `rows` as one JSON array, so any row count costs one native call. */
async function writeRows<Name extends TableName>(
  executor: SqlExecutor,
  tableName: Name,
  rows: readonly TableRow<Name>[],
  conflictClause: string,
): Promise<void> {
  if (rows.length === 0) return;
  const columns: readonly (keyof TableRow<Name>)[] = TABLE_COLUMNS[tableName];
  const selections = columns.map((_, index) => `value ->> ${index}`);
  // SQLite's parser needs a WHERE clause between SELECT and ON CONFLICT.
  await executor.runStatement(
    `INSERT INTO ${tableName} (${columns.join()})
     SELECT ${selections.join()} FROM json_each(?) WHERE true ${conflictClause}`,
    [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  );
}

export function insertRows<Name extends TableName>(
  executor: SqlExecutor,
  tableName: Name,
  rows: readonly TableRow<Name>[],
): Promise<void> {
  return writeRows(executor, tableName, rows, '');
}

/** Inserts `rows`, overwriting each stored row that has the same key. */
export function upsertRows<Name extends TableName>(
  executor: SqlExecutor,
  tableName: Name,
  rows: readonly TableRow<Name>[],
): Promise<void> {
  // Assigning `id`, even its own value, makes SQLite scan every row that references it.
  const assignments = TABLE_COLUMNS[tableName]
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  return writeRows(executor, tableName, rows, `ON CONFLICT DO UPDATE SET ${assignments.join()}`);
}

/** Deletes the rows whose `column` equals one of `values`. */
export async function deleteRows<Name extends TableName>(
  executor: SqlExecutor,
  tableName: Name,
  column: keyof TableRow<Name>,
  values: readonly string[],
): Promise<void> {
  if (values.length === 0) return;
  await executor.runStatement(
    `DELETE FROM ${tableName} WHERE ${column} IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(values)],
  );
}
