import groupBy from 'lodash/groupBy';
import unionBy from 'lodash/unionBy';
import uniq from 'lodash/uniq';

import {
  addDays,
  DAYS_PER_WEEK,
  listDates,
  type LocalDate,
  toSingleDateRange,
} from '@/lib/date/localDate';
import { MINUTES_PER_DAY } from '@/lib/date/localTime';
import { SLOT_MINUTES } from '@/lib/schedule/blockInput';
import { findOverlaps, occupiesTimeSlot } from '@/lib/schedule/overlap';
import { expandTemplates } from '@/lib/schedule/recurrence';
import type { BlockOccurrence } from '@/lib/schedule/types';

import { createRowError } from './refusals';
import type { BackupTables } from './tableSchemas';

const SLOTS_PER_DAY = MINUTES_PER_DAY / SLOT_MINUTES;

function assertNoOverlapOnDate(tables: BackupTables, dayOccurrences: BlockOccurrence[]): void {
  // More blocks than slots always contain an overlap, and `findOverlaps` compares every pair.
  const blocks = dayOccurrences.filter(occupiesTimeSlot).slice(0, SLOTS_PER_DAY + 1);
  const block = findOverlaps(blocks, blocks).at(-1)?.candidate;
  if (!block) return;

  const problem = { type: 'overlap', date: block.date } as const;
  const occurrenceIndex = tables.BlockOccurrence.indexOf(block);
  if (occurrenceIndex >= 0) throw createRowError('BlockOccurrence', occurrenceIndex, problem);
  const templateIndex = tables.BlockTemplate.findIndex(({ id }) => id === block.templateId);
  throw createRowError('BlockTemplate', templateIndex, problem);
}

/** Checks the stored occurrences, and those that the templates have yet to generate. */
export function assertNoOverlaps(
  tables: BackupTables,
  generatedThroughDate: LocalDate | null,
): void {
  const storedByDate = groupBy(tables.BlockOccurrence, 'date');
  for (const stored of Object.values(storedByDate)) assertNoOverlapOnDate(tables, stored);

  function isUngenerated(date: LocalDate): boolean {
    return generatedThroughDate === null || date > generatedThroughDate;
  }
  const templates = tables.BlockTemplate.filter(
    ({ recurrence, endDate }) =>
      recurrence !== 'none' && (endDate === null || isUngenerated(endDate)),
  );

  // Between these dates the schedule repeats weekly, so the week after each has every overlap.
  const irregularDates = [
    ...(generatedThroughDate === null ? [] : [addDays(generatedThroughDate, 1)]),
    ...templates.map((template) => template.startDate),
    ...Object.keys(storedByDate),
  ].filter(isUngenerated);
  const checkedDates = uniq(irregularDates).flatMap((startDate) =>
    listDates({ startDate, endDate: addDays(startDate, DAYS_PER_WEEK) }),
  );

  for (const date of uniq(checkedDates)) {
    const computed = expandTemplates(templates, toSingleDateRange(date), []);
    assertNoOverlapOnDate(tables, unionBy(storedByDate[date], computed, 'id'));
  }
}
