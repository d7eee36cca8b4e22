import { toLocalDate, toSingleDateRange } from '@/lib/date/localDate';
import { listScheduledBlocks } from '@/lib/schedule/scheduledBlocks';
import { planShift, type ShiftRequest } from '@/lib/schedule/shift';
import type { Services } from '@/services';

import { commitOccurrences } from './common/commitScheduleChange';
import { runUndoableChange, type UndoableChange } from './common/runUndoableChange';

/** Moves today's remaining blocks later as `planShift` describes, or none of them. */
export function shiftRemainingOccurrences(
  services: Services,
  request: ShiftRequest,
): Promise<UndoableChange> {
  return runUndoableChange(services, async (executor, now) => {
    const blocks = await listScheduledBlocks(executor, toSingleDateRange(toLocalDate(now)));
    const { shiftedBlocks, error } = planShift(blocks, now, request);
    if (error) throw error;
    return commitOccurrences(executor, now, shiftedBlocks);
  });
}
