import { toSingleDateRange } from '@/lib/date/localDate';
import { AppError } from '@/lib/errors/AppError';
import { findCurrentSlotStart, findFreeRange } from '@/lib/schedule/freeSlots';
import { listScheduledBlocks } from '@/lib/schedule/scheduledBlocks';
import { createSingleBlock, toInsertion } from '@/lib/schedule/singleBlocks';
import type { Services } from '@/services';

import { commitScheduleChange } from './common/commitScheduleChange';
import { runUndoableChange, type UndoableChange } from './common/runUndoableChange';
import { assertNotDayOff, getEditableBlock } from './common/scheduleGuards';

/** Copies a block into the first free range of its date that follows both it and the clock. */
export function duplicateOccurrence(
  services: Services,
  occurrenceId: string,
): Promise<UndoableChange> {
  return runUndoableChange(services, async (executor, now) => {
    const block = await getEditableBlock(executor, occurrenceId, now);
    await assertNotDayOff(executor, block.date);

    const blocks = await listScheduledBlocks(executor, toSingleDateRange(block.date));
    const earliestStartMin = Math.max(block.endMin, findCurrentSlotStart(block.date, now) ?? 0);
    const durationMinutes = block.endMin - block.startMin;
    const range = findFreeRange(blocks, earliestStartMin, durationMinutes);
    if (!range) {
      throw new AppError(
        { code: 'no_free_slot' },
        `${block.date} has no free range of ${durationMinutes} minutes from ${earliestStartMin}`,
      );
    }

    const copy = createSingleBlock(
      services.random.createUuid(),
      { ...block, ...range },
      block.date,
    );
    return commitScheduleChange(executor, now, toInsertion([copy]));
  });
}
