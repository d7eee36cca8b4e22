import type { TimeRange } from '@/lib/date/localTime';
import { AppError } from '@/lib/errors/AppError';
import { isValidTimeRange } from '@/lib/schedule/blockInput';
import type { Services } from '@/services';

import { commitOccurrences, type CommittedScheduleChange } from './shared/commitScheduleChange';
import { assertNotDone, getEditableBlock } from './shared/scheduleGuards';

export interface MoveOccurrenceRequest extends TimeRange {
  occurrenceId: string;
}

/** Moves or resizes one occurrence within its date. The rest of its series is unchanged. */
export function moveOccurrence(
  services: Services,
  { occurrenceId, startMin, endMin }: MoveOccurrenceRequest,
): Promise<CommittedScheduleChange> {
  return services.database.runTransaction(async (executor) => {
    if (!isValidTimeRange({ startMin, endMin })) {
      throw new AppError(
        { code: 'invalid_block' },
        `startMin (${startMin}) and endMin (${endMin}) are not a valid time range`,
      );
    }
    const now = services.clock.getNow();
    const block = await getEditableBlock(executor, occurrenceId, now);
    assertNotDone(block);
    return commitOccurrences(executor, now, [{ ...block, startMin, endMin, overridden: true }]);
  });
}
