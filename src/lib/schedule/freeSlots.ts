import { type LocalDate, toLocalDate } from '@/lib/date/localDate';
import {
  getMinuteOfDay,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  type TimeRange,
} from '@/lib/date/localTime';

import { floorToSlot, SLOT_MINUTES } from './blockInput';
import { doRangesOverlap } from './overlap';

const DEFAULT_START_MIN = 9 * MINUTES_PER_HOUR;

/** Returns the start of the slot that contains `now`, or null when `date` is not today. */
export function findCurrentSlotStart(date: LocalDate, now: Date): number | null {
  return date === toLocalDate(now) ? floorToSlot(getMinuteOfDay(now)) : null;
}

/** Returns the first range of `durationMinutes` from `earliestStartMin` on that no block overlaps. */
export function findFreeRange(
  blocks: readonly TimeRange[],
  earliestStartMin: number,
  durationMinutes: number,
): TimeRange | null {
  const latestStartMin = MINUTES_PER_DAY - durationMinutes;
  for (let startMin = earliestStartMin; startMin <= latestStartMin; startMin += SLOT_MINUTES) {
    const range = { startMin, endMin: startMin + durationMinutes };
    if (!blocks.some((block) => doRangesOverlap(block, range))) return range;
  }
  return null;
}

/** Returns the first free hour from `earliestStartMin` on, else the first free slot. */
export function findFreeHourOrSlot(
  blocks: readonly TimeRange[],
  earliestStartMin: number,
): TimeRange | null {
  return (
    findFreeRange(blocks, earliestStartMin, MINUTES_PER_HOUR) ??
    findFreeRange(blocks, earliestStartMin, SLOT_MINUTES)
  );
}

/** Returns the initial times of a new block on `date`. */
export function suggestTimeRange(
  blocks: readonly TimeRange[],
  date: LocalDate,
  now: Date,
): TimeRange {
  const startMin = findCurrentSlotStart(date, now) ?? DEFAULT_START_MIN;
  return findFreeHourOrSlot(blocks, startMin) ?? { startMin, endMin: startMin + SLOT_MINUTES };
}
