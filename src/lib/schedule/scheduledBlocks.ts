import type { SqlRow } from '@/database/tables';
import { type DateRange, isValidDate, toSingleDateRange } from '@/lib/date/localDate';
import type { SqlExecutor } from '@/services/Database';

import { listOccurrences } from './occurrences';
import { parseOccurrenceId } from './recurrence';
import type { BlockOccurrence, ScheduledBlock } from './types';

type RelatedRow = SqlRow<Omit<ScheduledBlock, keyof BlockOccurrence>> & { id: string };

/** Joins `occurrences`, stored or not, with their tasks, templates and check-ins. */
export async function toScheduledBlocks(
  executor: SqlExecutor,
  occurrences: readonly BlockOccurrence[],
): Promise<ScheduledBlock[]> {
  const keys = occurrences.map(({ id, taskId, templateId }) => ({ id, taskId, templateId }));
  const relatedRows = await executor.getRows<RelatedRow>(
    `SELECT value ->> 'id' AS id, Task.name AS taskName, Task.color,
            BlockTemplate.recurrence != 'none' AS isRecurring,
            CheckIn.id AS checkInId, CheckIn.photoPath
     FROM json_each(?)
     CROSS JOIN Task ON Task.id = value ->> 'taskId'
     CROSS JOIN BlockTemplate ON BlockTemplate.id = value ->> 'templateId'
     LEFT JOIN CheckIn ON CheckIn.occurrenceId = value ->> 'id'`,
    [JSON.stringify(keys)],
  );
  const relatedRowsById = new Map(relatedRows.map((row) => [row.id, row]));
  return occurrences.flatMap((occurrence) => {
    const row = relatedRowsById.get(occurrence.id);
    return row ? { ...occurrence, ...row, isRecurring: row.isRecurring === 1 } : [];
  });
}

/** Returns the blocks on the timetable in `range`, in chronological order. */
export async function listScheduledBlocks(
  executor: SqlExecutor,
  range: DateRange,
): Promise<ScheduledBlock[]> {
  const occurrences = await listOccurrences(executor, range);
  const activeOccurrences = occurrences.filter((occurrence) => !occurrence.cancelled);
  return toScheduledBlocks(executor, activeOccurrences);
}

/** Returns null when `occurrenceId` is unknown or its occurrence is cancelled. */
export async function findScheduledBlock(
  executor: SqlExecutor,
  occurrenceId: string,
): Promise<ScheduledBlock | null> {
  const { date } = parseOccurrenceId(occurrenceId);
  if (!isValidDate(date)) return null;
  const blocks = await listScheduledBlocks(executor, toSingleDateRange(date));
  return blocks.find((block) => block.id === occurrenceId) ?? null;
}
