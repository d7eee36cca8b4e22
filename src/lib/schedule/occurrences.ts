import differenceBy from 'lodash/differenceBy';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

import { getMetadata, setMetadata } from '@/database/metadata';
import { insertRows } from '@/database/tables';
import { addDays, type DateRange, type LocalDate } from '@/lib/date/localDate';
import type { SqlExecutor } from '@/services/Database';

import { expandTemplates, HORIZON_DAYS } from './recurrence';
import { listDayOffDates, listRecurringTemplates, listStoredOccurrences } from './sql';
import type { BlockOccurrence } from './types';

async function expandRecurringTemplates(
  executor: SqlExecutor,
  range: DateRange,
): Promise<BlockOccurrence[]> {
  const templates = await listRecurringTemplates(executor, range.startDate);
  return expandTemplates(templates, range, await listDayOffDates(executor, range));
}

/**
 * Returns every occurrence in `range` in chronological order, cancelled ones included. Recurring
 * occurrences that are not stored yet are computed from their templates.
 */
export async function listOccurrences(
  executor: SqlExecutor,
  range: DateRange,
): Promise<BlockOccurrence[]> {
  const stored = await listStoredOccurrences(executor, range);
  const generatedThroughDate = await getMetadata(executor, 'generatedThroughDate');
  const isGenerated = generatedThroughDate !== null && range.endDate <= generatedThroughDate;
  const computed = isGenerated ? [] : await expandRecurringTemplates(executor, range);
  return sortBy(unionBy(stored, computed, 'id'), ['date', 'startMin']);
}

/**
 * Stores recurring occurrences from the last generated date through `today + HORIZON_DAYS`.
 * Returns the last generated date, which is later than that after the clock has moved back.
 */
export async function generateOccurrences(
  executor: SqlExecutor,
  today: LocalDate,
): Promise<LocalDate> {
  const endDate = addDays(today, HORIZON_DAYS);
  const generatedThroughDate = await getMetadata(executor, 'generatedThroughDate');
  if (generatedThroughDate !== null && generatedThroughDate >= endDate) return generatedThroughDate;

  const startDate = generatedThroughDate === null ? today : addDays(generatedThroughDate, 1);
  const computed = await expandRecurringTemplates(executor, { startDate, endDate });
  const stored = await listStoredOccurrences(executor, { startDate, endDate });
  await insertRows(executor, 'BlockOccurrence', differenceBy(computed, stored, 'id'));
  await setMetadata(executor, 'generatedThroughDate', endDate);
  return endDate;
}
