import { type DateRange, listDates } from '@/lib/date/localDate';
import { listDayOffDates, listStoredOccurrences } from '@/lib/schedule/sql';
import type { Services } from '@/services';

import { commitScheduleChange } from './common/commitScheduleChange';
import { runUndoableChange, type UndoableChange } from './common/runUndoableChange';
import { assertDateIsEditable } from './common/scheduleGuards';

/** Marks each date in `range` as a day off and cancels its blocks, except those that are done. */
export function cancelDateRange(services: Services, range: DateRange): Promise<UndoableChange> {
  return runUndoableChange(services, async (executor, now) => {
    assertDateIsEditable(range.startDate, now);
    const stored = await listStoredOccurrences(executor, range);
    const active = stored.filter(({ cancelled, status }) => !cancelled && status !== 'done');
    const cancelled = active.map((row) => ({ ...row, cancelled: true, cancelledByDayOff: true }));

    return commitScheduleChange(executor, now, {
      before: { occurrences: active, dayOffDates: await listDayOffDates(executor, range) },
      after: { occurrences: cancelled, dayOffDates: listDates(range) },
    });
  });
}
