import max from 'lodash/max';
import unionBy from 'lodash/unionBy';
import uniq from 'lodash/uniq';

import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  type LocalDate,
  MAX_DATE,
  toSingleDateRange,
} from '@/lib/date/localDate';
import { AppError } from '@/lib/errors/AppError';
import { generateOccurrences, listOccurrences } from '@/lib/schedule/occurrences';
import { findOverlaps } from '@/lib/schedule/overlap';
import { expandTemplates } from '@/lib/schedule/recurrence';
import { toScheduledBlocks } from '@/lib/schedule/scheduledBlocks';
import {
  cancelOccurrence,
  cancelSecondHalf,
  replaceSeriesTail,
} from '@/lib/schedule/seriesChanges';
import { findLastStoredDate, listDayOffDates, listRecurringTemplates } from '@/lib/schedule/sql';
import type { BlockOccurrence, BlockTemplate, ScheduleChange } from '@/lib/schedule/types';
import type { SqlExecutor } from '@/services/Database';

import { readSeriesRows } from '../common/readSeriesRows';

interface SeriesPlan {
  change: ScheduleChange;
  /** The dates on which `change` cancels the series, because it overlaps a single block. */
  skippedDates: LocalDate[];
}

/**
 * Returns a range that contains every distinct overlap `template` can have. After the last stored
 * occurrence and the last series start, the schedule repeats weekly, so one more week suffices.
 */
async function getCheckedRange(
  executor: SqlExecutor,
  { startDate, recurrence }: BlockTemplate,
  storedDates: LocalDate[],
): Promise<DateRange> {
  if (recurrence === 'none') return toSingleDateRange(startDate);
  const otherTemplates = await listRecurringTemplates(executor, startDate);
  const lastIrregularDate = max([
    startDate,
    ...storedDates,
    await findLastStoredDate(executor),
    ...otherTemplates.map((template) => template.startDate),
  ]);
  return { startDate, endDate: addDays(lastIrregularDate ?? startDate, DAYS_PER_WEEK) };
}

/** Returns the dates on which `candidates` overlap single blocks. Throws if they overlap a series. */
async function listOverlappingDates(
  executor: SqlExecutor,
  candidates: BlockOccurrence[],
  range: DateRange,
): Promise<LocalDate[]> {
  const overlaps = findOverlaps(candidates, await listOccurrences(executor, range));
  const overlappedOccurrences = overlaps.map((overlap) => overlap.existing);
  const blocks = await toScheduledBlocks(executor, overlappedOccurrences);

  const seriesBlock = blocks.find((block) => block.isRecurring && !block.overridden);
  if (seriesBlock) {
    throw new AppError(
      { code: 'series_overlap', taskName: seriesBlock.taskName },
      `series overlaps template ${seriesBlock.templateId} on ${seriesBlock.date}`,
    );
  }
  return uniq(blocks.map((block) => block.date)).sort();
}

/** Returns the occurrences of `template` that follow a day off, cancelled as second halves. */
async function listCancelledSecondHalves(
  executor: SqlExecutor,
  template: BlockTemplate,
): Promise<BlockOccurrence[]> {
  const dayOffDates = await listDayOffDates(executor, {
    startDate: template.startDate,
    endDate: MAX_DATE,
  });
  return dayOffDates
    .flatMap((date) => expandTemplates([template], toSingleDateRange(addDays(date, 1)), []))
    .map(cancelSecondHalf);
}

/** Returns the change that puts `template` in force for its series from `template.startDate`. */
export async function planSeriesChange(
  executor: SqlExecutor,
  template: BlockTemplate,
  { today, isSecondHalf }: { today: LocalDate; isSecondHalf: boolean },
): Promise<SeriesPlan> {
  const generatedThroughDate = await generateOccurrences(executor, today);
  const cancelledHalves = isSecondHalf ? await listCancelledSecondHalves(executor, template) : [];
  const range = await getCheckedRange(executor, template, [
    generatedThroughDate,
    ...cancelledHalves.map(({ date }) => date),
  ]);
  const before = await readSeriesRows(executor, template.seriesId, template.startDate);
  const generated = expandTemplates([template], range, await listDayOffDates(executor, range));
  const after = replaceSeriesTail(before, template, unionBy(cancelledHalves, generated, 'id'));
  if (template.recurrence === 'none') return { change: { before, after }, skippedDates: [] };

  const skippedDates = await listOverlappingDates(executor, after.occurrences, range);
  const occurrences = after.occurrences.flatMap((occurrence) => {
    if (skippedDates.includes(occurrence.date)) return cancelOccurrence(occurrence);
    const isComputable = !occurrence.overridden && !occurrence.cancelledWithFirstHalf;
    return isComputable && occurrence.date > generatedThroughDate ? [] : occurrence;
  });
  return { change: { before, after: { ...after, occurrences } }, skippedDates };
}
