import { toLocalDate, toSingleDateRange } from '@/lib/date/localDate';
import { listScheduledBlocks } from '@/lib/schedule/scheduledBlocks';
import { planShift } from '@/lib/schedule/shift';
import type { Services } from '@/services';

import { commitOccurrences } from './common/commitScheduleChange';
import { runUndoableChange, type UndoableChange } from './common/runUndoableChange';

/** Moves all of today's remaining blocks later by `shiftMinutes`, or none of them. */
export function shiftRemainingOccurrences(
  services: Services,
  shiftMinutes: number,
): Promise<UndoableChange> {
  return runUndoableChange(services, async (executor, now) => {
    const blocks = await listScheduledBlocks(executor, toSingleDateRange(toLocalDate(now)));
    const { shiftedBlocks, error } = planShift(blocks, now, shiftMinutes);
    if (error) throw error;
    return commitOccurrences(executor, now, shiftedBlocks);
  });
}
