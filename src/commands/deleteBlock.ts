import { listBlockParts } from '@/lib/schedule/overnightHalves';
import type { EditScope } from '@/lib/schedule/types';
import type { Services } from '@/services';

import { commitRemoval } from './common/commitRemoval';
import { runUndoableChange, type UndoableChange } from './common/runUndoableChange';
import { getEditableBlock } from './common/scheduleGuards';

export interface DeleteBlockRequest {
  occurrenceId: string;
  scope: EditScope;
}

/**
 * Removes a block, or its series from that date on, from the timetable, together with the other
 * half of an overnight block. Check-ins stay.
 */
export function deleteBlock(
  services: Services,
  { occurrenceId, scope }: DeleteBlockRequest,
): Promise<UndoableChange> {
  return runUndoableChange(services, async (executor, now) => {
    const block = await getEditableBlock(executor, occurrenceId, now);
    return commitRemoval(executor, now, await listBlockParts(executor, block), scope);
  });
}
