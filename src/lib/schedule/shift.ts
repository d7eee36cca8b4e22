import partition from 'lodash/partition';

import { MINUTES_PER_DAY } from '@/lib/date/localTime';
import { AppError } from '@/lib/errors/AppError';

import { findOverlaps } from './overlap';
import { hasEnded } from './status';
import type { ScheduledBlock } from './types';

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

/** Moves those of one day's `blocks` that have not ended and are not done by `shiftMinutes`. */
export function planShift(
  blocks: readonly ScheduledBlock[],
  now: Date,
  shiftMinutes: number,
): ShiftPlan {
  const [remainingBlocks, fixedBlocks] = partition(blocks, (block) => isRemainingBlock(block, now));
  const shiftedBlocks = remainingBlocks.map((block) => ({
    ...block,
    startMin: block.startMin + shiftMinutes,
    endMin: block.endMin + shiftMinutes,
    overridden: true,
  }));
  return { shiftedBlocks, error: findShiftError(shiftedBlocks, fixedBlocks) };
}
