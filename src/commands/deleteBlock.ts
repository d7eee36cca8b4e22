import { parseOccurrenceId } from '@/lib/schedule/recurrence';
import { cancelOccurrence, removeSeriesTail } from '@/lib/schedule/seriesChanges';
import type { EditScope } from '@/lib/schedule/types';
import type { Services } from '@/services';

import { commitOccurrences, commitScheduleChange } from './common/commitScheduleChange';
import { readSeriesRows } from './common/readSeriesRows';
import { runUndoableChange, type UndoableChange } from './common/runUndoableChange';
import { getEditableBlock } from './common/scheduleGuards';

export interface DeleteBlockRequest {
  occurrenceId: string;
  scope: EditScope;
}

/** Removes a block, or its series from that date on, from the timetable. Check-ins stay. */
export function deleteBlock(
  services: Services,
  { occurrenceId, scope }: DeleteBlockRequest,
): Promise<UndoableChange> {
  return runUndoableChange(services, async (executor, now) => {
    const block = await getEditableBlock(executor, occurrenceId, now);
    if (scope === 'occurrence') return commitOccurrences(executor, now, [cancelOccurrence(block)]);

    const before = await readSeriesRows(executor, parseOccurrenceId(block.id).seriesId, block.date);
    const after = removeSeriesTail(before, block.date);
    return commitScheduleChange(executor, now, { before, after });
  });
}
