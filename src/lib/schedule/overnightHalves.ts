import xor from 'lodash/xor';

import { addDays, type LocalDate, toSingleDateRange } from '@/lib/date/localDate';
import { MINUTES_PER_DAY } from '@/lib/date/localTime';
import type { SqlExecutor } from '@/services/Database';

import { getNextWeekday, isOvernight } from './overnight';
import { listRuleWeekdays, parseOccurrenceId } from './recurrence';
import { listScheduledBlocks } from './scheduledBlocks';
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
export async function findOvernightHalves<Occurrence extends BlockOccurrence>(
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

/** Returns both halves if `block` is either half of an overnight block, or else `block` alone. */
export async function listBlockParts(
  executor: SqlExecutor,
  block: ScheduledBlock,
): Promise<Halves<ScheduledBlock> | [ScheduledBlock]> {
  function listBlocksAtOffset(dayOffset: number): Promise<ScheduledBlock[]> {
    return listScheduledBlocks(executor, toSingleDateRange(addDays(block.date, dayOffset)));
  }

  if (block.endMin === MINUTES_PER_DAY) {
    return (await findOvernightHalves(executor, [block], await listBlocksAtOffset(1))) ?? [block];
  }
  if (block.startMin === 0) {
    return (await findOvernightHalves(executor, await listBlocksAtOffset(-1), [block])) ?? [block];
  }
  return [block];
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
