import findKey from 'lodash/findKey';
import sortBy from 'lodash/sortBy';

import { toOccurrenceId } from '@/lib/schedule/recurrence';
import { toCaseFoldedKey } from '@/lib/text';

import { createRowError } from './refusals';
import type { BackupTables } from './tableSchemas';

type Row<Name extends keyof BackupTables> = BackupTables[Name][number];
type Field<Name extends keyof BackupTables> = keyof Row<Name> & string;

function assertUniqueKeys(tables: BackupTables): void {
  function assertUnique<Name extends keyof BackupTables>(
    tableName: Name,
    field: Field<Name>,
    getKey: (row: Row<Name>) => unknown = (row) => row[field],
  ): void {
    const seenKeys = new Set<unknown>();
    for (const [index, row] of tables[tableName].entries()) {
      const key = getKey(row);
      if (seenKeys.has(key)) throw createRowError(tableName, index, { type: 'duplicate', field });
      if (key !== null) seenKeys.add(key);
    }
  }

  assertUnique('Task', 'id');
  assertUnique('Task', 'name', (row) => toCaseFoldedKey(row.name));
  assertUnique('BlockTemplate', 'id');
  assertUnique('BlockOccurrence', 'id');
  assertUnique('DayOff', 'date');
  assertUnique('CheckIn', 'id');
  assertUnique('CheckIn', 'occurrenceId');
  // Deleting one of two check-ins that shared a file would delete the photo of the other.
  assertUnique('CheckIn', 'photoPath');
  assertUnique('StreakDay', 'date', (row) => row.date + row.taskId);
  assertUnique('DailyChallenge', 'id');
  assertUnique('DailyChallenge', 'type', (row) => row.date + row.type);
  assertUnique('OwnedItem', 'itemId');
  assertUnique('RewardPick', 'date');
}

function assertForeignKeys(tables: BackupTables): void {
  const primaryKeys = {
    Task: new Set<unknown>(tables.Task.map((row) => row.id)),
    BlockTemplate: new Set<unknown>(tables.BlockTemplate.map((row) => row.id)),
    BlockOccurrence: new Set<unknown>(tables.BlockOccurrence.map((row) => row.id)),
    OwnedItem: new Set<unknown>(tables.OwnedItem.map((row) => row.itemId)),
  };

  function assertReference<Name extends keyof BackupTables>(
    tableName: Name,
    field: Field<Name>,
    referencedTable: keyof typeof primaryKeys,
  ): void {
    const keys = primaryKeys[referencedTable];
    const index = tables[tableName].findIndex((row: Row<Name>) => !keys.has(row[field]));
    if (index >= 0) {
      throw createRowError(tableName, index, { type: 'missing_reference', field, referencedTable });
    }
  }

  assertReference('BlockTemplate', 'taskId', 'Task');
  assertReference('BlockOccurrence', 'taskId', 'Task');
  assertReference('BlockOccurrence', 'templateId', 'BlockTemplate');
  assertReference('CheckIn', 'taskId', 'Task');
  assertReference('CheckIn', 'occurrenceId', 'BlockOccurrence');
  assertReference('StreakDay', 'taskId', 'Task');
  assertReference('RewardPick', 'itemId', 'OwnedItem');
}

/** Two templates of one series that covered one date would generate the same occurrence id. */
function assertDisjointSeriesTemplates({ BlockTemplate: templates }: BackupTables): void {
  const recurringTemplates = templates.filter(({ recurrence }) => recurrence !== 'none');
  const template = sortBy(recurringTemplates, ['seriesId', 'startDate']).find(
    ({ seriesId, endDate }, index, sortedTemplates) => {
      const next = sortedTemplates[index + 1];
      return next?.seriesId === seriesId && (endDate === null || endDate >= next.startDate);
    },
  );
  if (template) {
    const problem = { type: 'mismatch', field: 'endDate' } as const;
    throw createRowError('BlockTemplate', templates.indexOf(template), problem);
  }
}

function assertConsistentOccurrences(tables: BackupTables): void {
  const seriesIds = new Map(tables.BlockTemplate.map(({ id, seriesId }) => [id, seriesId]));
  const checkedInIds = new Set(tables.CheckIn.map((checkIn) => checkIn.occurrenceId));

  for (const [index, { id, templateId, date, status }] of tables.BlockOccurrence.entries()) {
    const field = findKey({
      id: id !== toOccurrenceId(seriesIds.get(templateId) ?? '', date),
      status: (status === 'done') !== checkedInIds.has(id),
    });
    if (field) throw createRowError('BlockOccurrence', index, { type: 'mismatch', field });
  }
}

function assertConsistentCheckIns(tables: BackupTables): void {
  const occurrences = new Map(tables.BlockOccurrence.map((row) => [row.id, row]));

  for (const [index, checkIn] of tables.CheckIn.entries()) {
    const occurrence = occurrences.get(checkIn.occurrenceId);
    const field = findKey({
      taskId: checkIn.taskId !== occurrence?.taskId,
      date: checkIn.date !== occurrence?.date,
      startMin: checkIn.startMin !== occurrence?.startMin,
      minutes: checkIn.startMin + checkIn.minutes !== occurrence?.endMin,
    });
    if (field) throw createRowError('CheckIn', index, { type: 'mismatch', field });
  }
}

/** Checks the rules that span rows. Throws an error that names the first row that breaks one. */
export function assertTableIntegrity(tables: BackupTables): void {
  assertUniqueKeys(tables);
  assertForeignKeys(tables);
  assertDisjointSeriesTemplates(tables);
  assertConsistentOccurrences(tables);
  assertConsistentCheckIns(tables);
}
