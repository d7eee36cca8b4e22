import unionBy from 'lodash/unionBy';
import uniqBy from 'lodash/uniqBy';

import { addDays, type DateRange, type LocalDate } from '@/lib/date/localDate';
import { listOccurrences } from '@/lib/schedule/occurrences';
import { findOverlaps } from '@/lib/schedule/overlap';
import { findPendingSecondHalf } from '@/lib/schedule/overnightHalves';
import { cancelSecondHalf } from '@/lib/schedule/seriesChanges';
import {
  isDayOff,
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

/** Returns, cancelled, the second half on `date` of a block whose first half stays off. */
async function cancelLeadingSecondHalf(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<BlockOccurrence[]> {
  const previousDate = addDays(date, -1);
  if (!(await isDayOff(executor, previousDate))) return [];
  const secondHalf = await findPendingSecondHalf(executor, previousDate);
  return secondHalf?.cancelledByDayOff ? [cancelSecondHalf(secondHalf)] : [];
}

/** Returns, restored, the second halves of the blocks that start in `range`, if their time is free. */
async function restoreSecondHalves(
  executor: SqlExecutor,
  range: DateRange,
): Promise<BlockOccurrence[]> {
  const nextDate = addDays(range.endDate, 1);
  const isNextDateOff = await isDayOff(executor, nextDate);
  const occurrences = await listOccurrences(executor, {
    startDate: addDays(range.startDate, 1),
    endDate: nextDate,
  });

  const secondHalves = occurrences.filter((row) => row.cancelledWithFirstHalf);
  // Second halves on one date would overlap each other at 00:00.
  return uniqBy(secondHalves, 'date')
    .map((row) => {
      const staysOff = row.date === nextDate && isNextDateOff;
      return {
        ...row,
        cancelled: staysOff,
        cancelledByDayOff: staysOff,
        cancelledWithFirstHalf: false,
      };
    })
    .filter((row) => findOverlaps([row], occurrences).length === 0);
}

/** Removes the days off in `range` and restores the blocks that they cancelled. */
export function restoreDateRange(services: Services, range: DateRange): Promise<UndoableChange> {
  return runUndoableChange(services, async (executor, now) => {
    assertDateIsEditable(range.startDate, now);
    const stored = await listStoredOccurrences(executor, range);
    const changed = unionBy(
      await cancelLeadingSecondHalf(executor, range.startDate),
      stored
        .filter((row) => row.cancelledByDayOff)
        .map((row) => ({ ...row, cancelled: false, cancelledByDayOff: false })),
      await restoreSecondHalves(executor, range),
      'id',
    );

    return commitScheduleChange(executor, now, {
      before: {
        occurrences: await listStoredOccurrencesByIds(executor, listIds(changed)),
        dayOffDates: await listDayOffDates(executor, range),
      },
      after: { occurrences: changed },
    });
  });
}
