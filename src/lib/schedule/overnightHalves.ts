import partition from 'lodash/partition';
import xor from 'lodash/xor';

import { addDays, type LocalDate, toSingleDateRange } from '@/lib/date/localDate';
import { MINUTES_PER_DAY } from '@/lib/date/localTime';
import type { SqlExecutor } from '@/services/Database';

import { listOccurrences } from './occurrences';
import { occupiesTimeSlot } from './overlap';
import { getNextWeekday, isOvernight } from './overnight';
import { listRuleWeekdays, parseOccurrenceId } from './recurrence';
import { listScheduledBlocks, toScheduledBlocks } from './scheduledBlocks';
import { selectTemplates } from './sql';
import type { BlockOccurrence, ScheduledBlock } from './types';

type Halves<Occurrence> = [firstHalf: Occurrence, secondHalf: Occurrence];

async function listSeriesWeekdays(
  executor: SqlExecutor,
  { templateId }: BlockOccurrence,
): Promise<number[]> {
  const templates = await selectTemplates(executor, 'WHERE id = ?', [templateId]);
  return templates.flatMap(listRuleWeekdays);
}

/** A series that recurs on days other than those after `firstHalf`'s is a block of its own. */
async function doesRecurrenceFollow(
  executor: SqlExecutor,
  [firstHalf, secondHalf]: Halves<BlockOccurrence>,
): Promise<boolean> {
  const expectedWeekdays = (await listSeriesWeekdays(executor, firstHalf)).map(getNextWeekday);
  const weekdays = await listSeriesWeekdays(executor, secondHalf);
  return weekdays.length === 0 || xor(weekdays, expectedWeekdays).length === 0;
}

/**
 * Returns the overnight block that starts among one date's `occurrences` and ends among
 * `nextDayOccurrences`. No link is stored: halves are two series of one task that meet at midnight.
 */
async function findOvernightHalves<Occurrence extends BlockOccurrence>(
  executor: SqlExecutor,
  occurrences: readonly Occurrence[],
  nextDayOccurrences: readonly Occurrence[],
): Promise<Halves<Occurrence> | null> {
  const firstHalf = occurrences.find(({ endMin }) => endMin === MINUTES_PER_DAY);
  if (!firstHalf) return null;
  const secondHalf = nextDayOccurrences.find(
    ({ id, taskId, kind, startMin, endMin }) =>
      startMin === 0 &&
      taskId === firstHalf.taskId &&
      kind === firstHalf.kind &&
      isOvernight({ startMin: firstHalf.startMin, endMin }) &&
      parseOccurrenceId(id).seriesId !== parseOccurrenceId(firstHalf.id).seriesId,
  );
  if (!secondHalf) return null;

  const halves: Halves<Occurrence> = [firstHalf, secondHalf];
  return (await doesRecurrenceFollow(executor, halves)) ? halves : null;
}

/** Returns the second half of the overnight block that starts on `date`, if neither half is done. */
export async function findPendingSecondHalf(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<BlockOccurrence | undefined> {
  const occurrences = await listOccurrences(executor, {
    startDate: date,
    endDate: addDays(date, 1),
  });
  const pending = occurrences.filter((row) => occupiesTimeSlot(row) && row.status !== 'done');
  const halves = await findOvernightHalves(executor, ...partition(pending, { date }));
  return halves?.[1];
}

/** Returns both halves if `block` is either half of an overnight block, or else `block` alone. */
export async function listBlockParts(
  executor: SqlExecutor,
  block: ScheduledBlock,
): Promise<Halves<ScheduledBlock> | [ScheduledBlock]> {
  if (block.endMin === MINUTES_PER_DAY) {
    // A second half that a day off hides still belongs to the block.
    const occurrences = await listOccurrences(executor, toSingleDateRange(addDays(block.date, 1)));
    const nextDayBlocks = await toScheduledBlocks(executor, occurrences.filter(occupiesTimeSlot));
    return (await findOvernightHalves(executor, [block], nextDayBlocks)) ?? [block];
  }
  if (block.startMin === 0) {
    const previousDayBlocks = await listScheduledBlocks(
      executor,
      toSingleDateRange(addDays(block.date, -1)),
    );
    return (await findOvernightHalves(executor, previousDayBlocks, [block])) ?? [block];
  }
  return [block];
}

export async function hasFirstHalf(executor: SqlExecutor, block: ScheduledBlock): Promise<boolean> {
  const [firstPart] = await listBlockParts(executor, block);
  return firstPart.id !== block.id;
}

/** Like `listBlockParts`, but a second half is edited alone once the first half's date has passed. */
export async function listEditableParts(
  executor: SqlExecutor,
  block: ScheduledBlock,
  today: LocalDate,
): Promise<Halves<ScheduledBlock> | [ScheduledBlock]> {
  const parts = await listBlockParts(executor, block);
  return parts[0].date < today ? [block] : parts;
}
