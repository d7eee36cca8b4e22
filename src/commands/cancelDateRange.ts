import { type DateRange, listDates } from '@/lib/date/localDate';
import { findPendingSecondHalf } from '@/lib/schedule/overnightHalves';
import { cancelSecondHalf } from '@/lib/schedule/seriesChanges';
import {
  listDayOffDates,
  listIds,
  listStoredOccurrences,
  listStoredOccurrencesByIds,
} from '@/lib/schedule/sql';
import type { Services } from '@/services';

import { commitScheduleChange } from './common/commitScheduleChange';
import { runUndoableChange, type UndoableChange } from './common/runUndoableChange';
import { assertDateIsEditable } from './common/scheduleGuards';

/** Marks each date in `range` as a day off and cancels its blocks, except those that are done. */
export function cancelDateRange(services: Services, range: DateRange): Promise<UndoableChange> {
  return runUndoableChange(services, async (executor, now) => {
    assertDateIsEditable(range.startDate, now);
    const cancelled = (await listStoredOccurrences(executor, range))
      .filter((row) => !row.cancelled && row.status !== 'done')
      .map((row) => ({ ...row, cancelled: true, cancelledByDayOff: true }));
    const secondHalf = await findPendingSecondHalf(executor, range.endDate);
    if (secondHalf) cancelled.push(cancelSecondHalf(secondHalf));

    return commitScheduleChange(executor, now, {
      before: {
        occurrences: await listStoredOccurrencesByIds(executor, listIds(cancelled)),
        dayOffDates: await listDayOffDates(executor, range),
      },
      after: { occurrences: cancelled, dayOffDates: listDates(range) },
    });
  });
}
