import range from 'lodash/range';

import { getMinuteOfDay, MINUTES_PER_DAY, type TimeRange } from '@/lib/date/localTime';
import { floorToSlot, SLOT_MINUTES } from '@/lib/schedule/blockInput';
import { findFreeHourOrSlot } from '@/lib/schedule/freeSlots';
import { doRangesOverlap } from '@/lib/schedule/overlap';
import { canCheckIn, getCheckInWindowState, hasStarted } from '@/lib/schedule/status';
import type { ScheduledBlock } from '@/lib/schedule/types';

import type { ChallengeDay } from './challengeDay';
import type { DailyChallenge } from './types';

export type NextStep =
  | { type: 'check_in' | 'wait_for_start'; block: ScheduledBlock }
  | { type: 'add_block'; timeRange: TimeRange; isElapsed: boolean; taskName?: string }
  /** Every slot that would count has a block, and some of those blocks can be changed. */
  | { type: 'reschedule' }
  | { type: 'unreachable' };

/** Returns the highest `endMin` of a block that counts for `challenge`. */
export function getLatestEndMin({ cutoffMin }: DailyChallenge): number {
  return cutoffMin === null ? MINUTES_PER_DAY : floorToSlot(cutoffMin - 1);
}

function listSlots(challenge: DailyChallenge): TimeRange[] {
  return range(0, getLatestEndMin(challenge), SLOT_MINUTES).map((startMin) => ({
    startMin,
    endMin: startMin + SLOT_MINUTES,
  }));
}

function excludeOccupiedSlots(slots: TimeRange[], blocks: ScheduledBlock[]): TimeRange[] {
  return slots.filter((slot) => !blocks.some((block) => doRangesOverlap(block, slot)));
}

/** Suggests the next free time that counts for `challenge`, else the latest free one of `slots`. */
function suggestBlock(
  challenge: DailyChallenge,
  { blocks, qualifyingStreaks }: ChallengeDay,
  slots: TimeRange[],
  now: Date,
): NextStep {
  const startMin = floorToSlot(getMinuteOfDay(now));
  const lateRange = { startMin: getLatestEndMin(challenge), endMin: MINUTES_PER_DAY };
  const timeRange =
    findFreeHourOrSlot([...blocks, lateRange], startMin) ??
    excludeOccupiedSlots(slots, blocks).at(-1);
  if (!timeRange) return { type: 'reschedule' };

  const taskName = challenge.type === 'keep_streak' ? qualifyingStreaks[0]?.taskName : undefined;
  return { type: 'add_block', timeRange, isElapsed: timeRange.endMin <= startMin, taskName };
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
    listSlots(challenge).filter(
      (slot) => getCheckInWindowState({ ...slot, date: challenge.date }, now) !== 'closed',
    ),
    day.blocks.filter((block) => block.status === 'done'),
  );
  if (usableSlots.length < remainingCount) return { type: 'unreachable' };
  return suggestBlock(challenge, day, usableSlots, now);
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
    ? suggestBlock(challenge, day, listSlots(challenge), now)
    : getCheckInStep(challenge, day, now);
}
