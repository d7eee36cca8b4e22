import type { DateRange } from '@/lib/date/localDate';
import { listDayOffDates, listStoredOccurrences } from '@/lib/schedule/sql';
import type { Services } from '@/services';

import { commitScheduleChange } from './common/commitScheduleChange';
import { runUndoableChange, type UndoableChange } from './common/runUndoableChange';
import { assertDateIsEditable } from './common/scheduleGuards';

/** Removes the days off in `range` and restores the blocks that they cancelled. */
export function restoreDateRange(services: Services, range: DateRange): Promise<UndoableChange> {
  return runUndoableChange(services, async (executor, now) => {
    assertDateIsEditable(range.startDate, now);
    const stored = await listStoredOccurrences(executor, range);
    const cancelled = stored.filter((row) => row.cancelledByDayOff);
    const restored = cancelled.map((row) => ({
      ...row,
      cancelled: false,
      cancelledByDayOff: false,
    }));

    return commitScheduleChange(executor, now, {
      before: { occurrences: cancelled, dayOffDates: await listDayOffDates(executor, range) },
      after: { occurrences: restored },
    });
  });
}
