import type { TimeRange } from '@/lib/date/localTime';
import { AppError } from '@/lib/errors/AppError';
import { isValidTimeRange } from '@/lib/schedule/blockInput';
import type { Services } from '@/services';

import { commitOccurrences } from './common/commitScheduleChange';
import { runUndoableChange, type UndoableChange } from './common/runUndoableChange';
import { assertNotDone, getEditableBlock } from './common/scheduleGuards';

export interface MoveOccurrenceRequest extends TimeRange {
  occurrenceId: string;
}

/** Moves or resizes one occurrence within its date. The rest of its series is unchanged. */
export function moveOccurrence(
  services: Services,
  { occurrenceId, startMin, endMin }: MoveOccurrenceRequest,
): Promise<UndoableChange> {
  return runUndoableChange(services, async (executor, now) => {
    if (!isValidTimeRange({ startMin, endMin })) {
      throw new AppError(
        { code: 'invalid_block' },
        `startMin (${startMin}) and endMin (${endMin}) are not a valid time range`,
      );
    }
    const block = await getEditableBlock(executor, occurrenceId, now);
    assertNotDone(block);
    return commitOccurrences(executor, now, [{ ...block, startMin, endMin, overridden: true }]);
  });
}
