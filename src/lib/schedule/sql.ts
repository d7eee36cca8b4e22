import difference from 'lodash/difference';

import { deleteRows, type SqlRow, upsertRows } from '@/database/tables';
import { type DateRange, type LocalDate, MAX_DATE, toSingleDateRange } from '@/lib/date/localDate';
import type { SqlExecutor, SqlValue } from '@/services/Database';

import type { BlockFields, BlockOccurrence, BlockTemplate, ScheduleChange } from './types';

type TemplateRow = SqlRow<Omit<BlockTemplate, 'weekdays'>> & { weekdays: string };

export async function selectTemplates(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<BlockTemplate[]> {
  const sql = `SELECT * FROM BlockTemplate ${clauses}`;
  const rows = await executor.getRows<TemplateRow>(sql, parameters);
  return rows.map((row) => ({
    ...row,
    blockApps: row.blockApps === 1,
    weekdays: JSON.parse(row.weekdays) as number[],
  }));
}

export async function selectOccurrences(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<BlockOccurrence[]> {
  const sql = `SELECT * FROM BlockOccurrence ${clauses}`;
  const rows = await executor.getRows<SqlRow<BlockOccurrence>>(sql, parameters);
  return rows.map((row) => ({
    ...row,
    blockApps: row.blockApps === 1,
    overridden: row.overridden === 1,
    cancelled: row.cancelled === 1,
    cancelledByDayOff: row.cancelledByDayOff === 1,
    cancelledWithFirstHalf: row.cancelledWithFirstHalf === 1,
  }));
}

export function listRecurringTemplates(
  executor: SqlExecutor,
  fromDate: LocalDate,
): Promise<BlockTemplate[]> {
  return selectTemplates(
    executor,
    `WHERE recurrence != 'none' AND ifnull(endDate, '${MAX_DATE}') >= ?`,
    [fromDate],
  );
}

export function listSeriesTemplates(
  executor: SqlExecutor,
  seriesId: string,
): Promise<BlockTemplate[]> {
  return selectTemplates(executor, 'WHERE seriesId = ? ORDER BY startDate', [seriesId]);
}

export function listStoredOccurrences(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<BlockOccurrence[]> {
  return selectOccurrences(executor, 'WHERE date BETWEEN ? AND ?', [startDate, endDate]);
}

export function listStoredOccurrencesByIds(
  executor: SqlExecutor,
  occurrenceIds: readonly string[],
): Promise<BlockOccurrence[]> {
  return selectOccurrences(executor, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(occurrenceIds),
  ]);
}

export function listStoredSeriesOccurrences(
  executor: SqlExecutor,
  seriesId: string,
  fromDate: LocalDate,
): Promise<BlockOccurrence[]> {
  return selectOccurrences(
    executor,
    'WHERE templateId IN (SELECT id FROM BlockTemplate WHERE seriesId = ?) AND date >= ?',
    [seriesId, fromDate],
  );
}

/** Returns the occurrences whose status can differ on `today`, also after the clock moved back. */
export function listStatusCandidates(
  executor: SqlExecutor,
  today: LocalDate,
): Promise<BlockOccurrence[]> {
  const selectByStatus = `SELECT rowid FROM BlockOccurrence WHERE kind = 'task' AND cancelled = 0 AND status`;
  return selectOccurrences(
    executor,
    `WHERE rowid IN (
       ${selectByStatus} = 'planned' AND date <= ?1
       UNION ALL ${selectByStatus} = 'open'
       UNION ALL ${selectByStatus} = 'missed' AND date >= ?1)`,
    [today],
  );
}

export async function findLastStoredDate(executor: SqlExecutor): Promise<LocalDate | undefined> {
  const [occurrence] = await selectOccurrences(executor, 'ORDER BY date DESC LIMIT 1');
  return occurrence?.date;
}

export async function listDayOffDates(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<LocalDate[]> {
  const rows = await executor.getRows<{ date: LocalDate }>(
    'SELECT date FROM DayOff WHERE date BETWEEN ? AND ? ORDER BY date',
    [startDate, endDate],
  );
  return rows.map((row) => row.date);
}

export async function isDayOff(executor: SqlExecutor, date: LocalDate): Promise<boolean> {
  return (await listDayOffDates(executor, toSingleDateRange(date))).length > 0;
}

export function setTemplateFields(
  executor: SqlExecutor,
  templateId: string,
  { taskId, kind, startMin, endMin, blockApps }: BlockFields,
): Promise<void> {
  return executor.runStatement(
    `UPDATE BlockTemplate SET taskId = ?, kind = ?, startMin = ?, endMin = ?, blockApps = ?
     WHERE id = ?`,
    [taskId, kind, startMin, endMin, Number(blockApps), templateId],
  );
}

export function listIds(rows: readonly { id: string }[] = []): string[] {
  return rows.map((row) => row.id);
}

/** The statement order keeps every occurrence's `templateId` valid. */
export async function writeScheduleChange(
  executor: SqlExecutor,
  { before, after }: ScheduleChange,
): Promise<void> {
  const deletedOccurrenceIds = difference(listIds(before.occurrences), listIds(after.occurrences));
  const deletedTemplateIds = difference(listIds(before.templates), listIds(after.templates));
  const dayOffRows = (after.dayOffDates ?? []).map((date) => ({ date }));

  await upsertRows(executor, 'BlockTemplate', after.templates ?? []);
  await deleteRows(executor, 'BlockOccurrence', 'id', deletedOccurrenceIds);
  await upsertRows(executor, 'BlockOccurrence', after.occurrences ?? []);
  await deleteRows(executor, 'BlockTemplate', 'id', deletedTemplateIds);
  await deleteRows(executor, 'DayOff', 'date', before.dayOffDates ?? []);
  await upsertRows(executor, 'DayOff', dayOffRows);
}
