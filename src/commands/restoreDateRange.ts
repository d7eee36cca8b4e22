import groupBy from 'lodash/groupBy';

import { addDays, type DateRange } from '@/lib/date/localDate';
import { listOccurrences } from '@/lib/schedule/occurrences';
import { findOverlaps, occupiesTimeSlot } from '@/lib/schedule/overlap';
import { findOvernightHalves } from '@/lib/schedule/overnightHalves';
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

function restoreOccurrence(occurrence: BlockOccurrence): BlockOccurrence {
  return { ...occurrence, cancelled: false, cancelledByDayOff: false };
}

/** Returns the second halves that `cancelDateRange` deleted, restored, where their time is free. */
async function restoreSecondHalves(
  executor: SqlExecutor,
  range: DateRange,
): Promise<BlockOccurrence[]> {
  const occurrences = await listOccurrences(executor, {
    ...range,
    endDate: addDays(range.endDate, 1),
  });
  const clearedByDate = groupBy(
    occurrences.filter((row) => row.cancelledByDayOff),
    'date',
  );
  const candidates = occurrences
    .filter((row) => !occupiesTimeSlot(row))
    .map(restoreOccurrence)
    .filter((row) => findOverlaps([row], occurrences).length === 0);
  // Reversed, so that the newest of several deleted blocks at 00:00 is found first.
  const candidatesByDate = groupBy(candidates.reverse(), 'date');

  const secondHalves: BlockOccurrence[] = [];
  for (const [date, cleared] of Object.entries(clearedByDate)) {
    const nextDate = addDays(date, 1);
    const halves = await findOvernightHalves(executor, cleared, candidatesByDate[nextDate] ?? []);
    if (!halves) continue;
    const staysOff = nextDate > range.endDate && (await isDayOff(executor, nextDate));
    secondHalves.push({ ...halves[1], cancelled: staysOff, cancelledByDayOff: staysOff });
  }
  return secondHalves;
}

/** Removes the days off in `range` and restores the blocks that they cancelled. */
export function restoreDateRange(services: Services, range: DateRange): Promise<UndoableChange> {
  return runUndoableChange(services, async (executor, now) => {
    assertDateIsEditable(range.startDate, now);
    const stored = await listStoredOccurrences(executor, range);
    const restored = [
      ...stored.filter((row) => row.cancelledByDayOff).map(restoreOccurrence),
      ...(await restoreSecondHalves(executor, range)),
    ];

    return commitScheduleChange(executor, now, {
      before: {
        occurrences: await listStoredOccurrencesByIds(executor, listIds(restored)),
        dayOffDates: await listDayOffDates(executor, range),
      },
      after: { occurrences: restored },
    });
  });
}
