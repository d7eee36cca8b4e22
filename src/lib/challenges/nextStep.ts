import range from 'lodash/range';

import { MINUTES_PER_DAY, MINUTES_PER_HOUR, type TimeRange } from '@/lib/date/localTime';
import { floorToSlot, SLOT_MINUTES } from '@/lib/schedule/blockInput';
import { doRangesOverlap } from '@/lib/schedule/overlap';
import { canCheckIn, getCheckInWindowState, hasEnded, hasStarted } from '@/lib/schedule/status';
import type { ScheduledBlock } from '@/lib/schedule/types';

import type { ChallengeDay } from './challengeDay';
import type { DailyChallenge } from './types';

const MAX_SUGGESTED_MINUTES = MINUTES_PER_HOUR;

export type NextStep =
  | { type: 'check_in' | 'wait_for_start'; block: ScheduledBlock }
  | { type: 'add_block'; timeRange: TimeRange; isElapsed: boolean }
  /** Every slot that would count has a block, and some of those blocks can be changed. */
  | { type: 'reschedule' }
  | { type: 'unreachable' };

type Slot = Pick<ScheduledBlock, 'date' | 'startMin' | 'endMin'>;

/** Returns the highest `endMin` of a block that counts for `challenge`. */
export function getLatestEndMin({ cutoffMin }: DailyChallenge): number {
  return cutoffMin === null ? MINUTES_PER_DAY : floorToSlot(cutoffMin - 1);
}

function listSlots(challenge: DailyChallenge): Slot[] {
  return range(0, getLatestEndMin(challenge), SLOT_MINUTES).map((startMin) => ({
    date: challenge.date,
    startMin,
    endMin: startMin + SLOT_MINUTES,
  }));
}

function excludeOccupiedSlots(slots: Slot[], blocks: ScheduledBlock[]): Slot[] {
  return slots.filter((slot) => !blocks.some((block) => doRangesOverlap(block, slot)));
}

/** Suggests the next free time among `slots`, or the latest free slot when all have ended. */
function suggestBlock(slots: Slot[], blocks: ScheduledBlock[], now: Date): NextStep {
  const freeSlots = excludeOccupiedSlots(slots, blocks);
  const firstSlot = freeSlots.find((slot) => !hasEnded(slot, now)) ?? freeSlots.at(-1);
  if (!firstSlot) return { type: 'reschedule' };

  const timeRange = { startMin: firstSlot.startMin, endMin: firstSlot.endMin };
  const maxEndMin = firstSlot.startMin + MAX_SUGGESTED_MINUTES;
  for (const { startMin, endMin } of freeSlots) {
    if (startMin === timeRange.endMin && endMin <= maxEndMin) timeRange.endMin = endMin;
  }
  return { type: 'add_block', timeRange, isElapsed: hasEnded(firstSlot, now) };
}

/** Returns the blocks without a check-in whose check-in would count for `challenge`. */
function listEligibleBlocks(challenge: DailyChallenge, day: ChallengeDay): ScheduledBlock[] {
  const streakTaskIds = day.qualifyingStreaks.map(({ taskId }) => taskId);
  return day.blocks
    .filter((block) => block.kind === 'task' && block.status !== 'done')
    .filter((block) => block.endMin <= getLatestEndMin(challenge))
    .filter((block) => challenge.type !== 'keep_streak' || streakTaskIds.includes(block.taskId));
}

function getCheckInStep(challenge: DailyChallenge, day: ChallengeDay, now: Date): NextStep {
  const eligibleBlocks = listEligibleBlocks(challenge, day);
  const openBlock = eligibleBlocks.find((block) => canCheckIn(block, now));
  if (openBlock) return { type: 'check_in', block: openBlock };

  const remainingCount = challenge.target - challenge.progress;
  const upcomingBlocks = eligibleBlocks.filter((block) => !hasStarted(block, now));
  if (upcomingBlocks[0] && upcomingBlocks.length >= remainingCount) {
    return { type: 'wait_for_start', block: upcomingBlocks[0] };
  }

  // A block can be added at a time that has passed, so a slot is usable until its window closes.
  const usableSlots = excludeOccupiedSlots(
    listSlots(challenge).filter((slot) => getCheckInWindowState(slot, now) !== 'closed'),
    day.blocks.filter((block) => block.status === 'done'),
  );
  if (usableSlots.length < remainingCount) return { type: 'unreachable' };
  return suggestBlock(usableSlots, day.blocks, now);
}

/** Returns what advances `challenge` at `now`, or null when it is complete. */
export function getNextStep(
  challenge: DailyChallenge,
  day: ChallengeDay,
  now: Date,
): NextStep | null {
  if (challenge.complete) return null;
  const isStreakMissing = challenge.type === 'keep_streak' && day.qualifyingStreaks.length === 0;
  if (day.isDayOff || isStreakMissing) return { type: 'unreachable' };
  return challenge.type === 'fill_day'
    ? suggestBlock(listSlots(challenge), day.blocks, now)
    : getCheckInStep(challenge, day, now);
}
