import {
  addDays,
  type DateRange,
  listDates,
  type LocalDate,
  toSingleDateRange,
} from '@/lib/date/localDate';
import { listOccurrences } from '@/lib/schedule/occurrences';
import { findOvernightHalves } from '@/lib/schedule/overnightHalves';
import { cancelOccurrence } from '@/lib/schedule/seriesChanges';
import {
  listDayOffDates,
  listIds,
  listStoredOccurrences,
  listStoredOccurrencesByIds,
} from '@/lib/schedule/sql';
import type { BlockOccurrence } from '@/lib/schedule/types';
import type { Services } from '@/services';
import type { SqlExecutor } from '@/services/Database';

import { commitScheduleChange } from './common/commitScheduleChange';
import { runUndoableChange, type UndoableChange } from './common/runUndoableChange';
import { assertDateIsEditable } from './common/scheduleGuards';

function isCancellable({ cancelled, status }: BlockOccurrence): boolean {
  return !cancelled && status !== 'done';
}

/** Returns the second half of an overnight block that starts on `date` and is cancelled with it. */
async function findCancellableSecondHalf(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<BlockOccurrence | undefined> {
  const occurrences = await listOccurrences(executor, toSingleDateRange(date));
  const nextDayOccurrences = await listOccurrences(executor, toSingleDateRange(addDays(date, 1)));
  const halves = await findOvernightHalves(
    executor,
    occurrences.filter(isCancellable),
    nextDayOccurrences.filter(isCancellable),
  );
  return halves?.[1];
}

/** Marks each date in `range` as a day off and cancels its blocks, except those that are done. */
export function cancelDateRange(services: Services, range: DateRange): Promise<UndoableChange> {
  return runUndoableChange(services, async (executor, now) => {
    assertDateIsEditable(range.startDate, now);
    const cancelled = (await listStoredOccurrences(executor, range))
      .filter(isCancellable)
      .map((row) => ({ ...row, cancelled: true, cancelledByDayOff: true }));
    // This half is on a date that can still be planned, so it does not keep its time slot.
    const secondHalf = await findCancellableSecondHalf(executor, range.endDate);
    if (secondHalf) cancelled.push(cancelOccurrence(secondHalf));

    return commitScheduleChange(executor, now, {
      before: {
        occurrences: await listStoredOccurrencesByIds(executor, listIds(cancelled)),
        dayOffDates: await listDayOffDates(executor, range),
      },
      after: { occurrences: cancelled, dayOffDates: listDates(range) },
    });
  });
}
