import partition from 'lodash/partition';

import { MINUTES_PER_DAY } from '@/lib/date/localTime';
import { AppError } from '@/lib/errors/AppError';

import { findOverlaps } from './overlap';
import { hasEnded } from './status';
import type { ScheduledBlock } from './types';

export interface ShiftRequest {
  shiftMinutes: number;
  /** The last remaining block keeps its `endMin`, and starts later only if the one before needs it. */
  isLastEndFixed?: boolean;
}

export interface ShiftPlan {
  shiftedBlocks: ScheduledBlock[];
  /** Why the shift cannot be applied. */
  error: AppError | null;
}

export function isRemainingBlock(block: ScheduledBlock, now: Date): boolean {
  return block.status !== 'done' && !hasEnded(block, now);
}

function findShiftError(
  shiftedBlocks: ScheduledBlock[],
  fixedBlocks: ScheduledBlock[],
): AppError | null {
  const lateBlock = shiftedBlocks.find((block) => block.endMin > MINUTES_PER_DAY);
  if (lateBlock) {
    return new AppError(
      { code: 'shift_passes_midnight', taskName: lateBlock.taskName },
      `endMin (${lateBlock.endMin}) of occurrence ${lateBlock.id} exceeds ${MINUTES_PER_DAY}`,
    );
  }
  const [overlap] = findOverlaps(shiftedBlocks, fixedBlocks);
  if (!overlap) return null;
  const { candidate, existing } = overlap;
  return new AppError(
    { code: 'shift_overlaps_done', taskName: candidate.taskName, doneTaskName: existing.taskName },
    `shifted occurrence ${candidate.id} overlaps done occurrence ${existing.id}`,
  );
}

function shiftBlock(block: ScheduledBlock, shiftMinutes: number): ScheduledBlock {
  return {
    ...block,
    startMin: block.startMin + shiftMinutes,
    endMin: block.endMin + shiftMinutes,
    overridden: true,
  };
}

/** Shifts the last of `blocks` like the others if a fixed `endMin` would leave it no time. */
function shiftWithFixedEnd(blocks: ScheduledBlock[], shiftMinutes: number): ScheduledBlock[] {
  const shiftedBlocks = blocks.map((block) => shiftBlock(block, shiftMinutes));
  const earlierBlocks = shiftedBlocks.slice(0, -1);
  const lastBlock = blocks.at(-1);
  const startMin = earlierBlocks.at(-1)?.endMin ?? 0;

  if (!lastBlock || startMin >= lastBlock.endMin) return shiftedBlocks;
  if (startMin <= lastBlock.startMin) return earlierBlocks;
  return [...earlierBlocks, { ...lastBlock, startMin, overridden: true }];
}

/** Moves those of one day's `blocks` that have not ended and are not done by `shiftMinutes`. */
export function planShift(
  blocks: readonly ScheduledBlock[],
  now: Date,
  { shiftMinutes, isLastEndFixed }: ShiftRequest,
): ShiftPlan {
  const [remainingBlocks, fixedBlocks] = partition(blocks, (block) => isRemainingBlock(block, now));
  const shiftedBlocks = isLastEndFixed
    ? shiftWithFixedEnd(remainingBlocks, shiftMinutes)
    : remainingBlocks.map((block) => shiftBlock(block, shiftMinutes));
  return { shiftedBlocks, error: findShiftError(shiftedBlocks, fixedBlocks) };
}

/** Returns true when a shift by `shiftMinutes` is possible only with `isLastEndFixed`. */
export function requiresFixedEnd(
  blocks: readonly ScheduledBlock[],
  now: Date,
  shiftMinutes: number,
): boolean {
  if (!planShift(blocks, now, { shiftMinutes }).error) return false;
  const { shiftedBlocks, error } = planShift(blocks, now, { shiftMinutes, isLastEndFixed: true });
  return error === null && shiftedBlocks.length > 0;
}
