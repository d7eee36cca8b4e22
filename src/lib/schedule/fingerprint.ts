import sortBy from 'lodash/sortBy';

import { type LocalDate, MAX_DATE } from '@/lib/date/localDate';
import type { SqlExecutor } from '@/services/Database';

import { listDayOffDates, listRecurringTemplates, listStoredOccurrences } from './sql';

/**
 * Returns a string that changes with any edit or check-in from `fromDate` on, and not with the
 * statuses that follow the clock.
 */
export async function getScheduleFingerprint(
  executor: SqlExecutor,
  fromDate: LocalDate,
): Promise<string> {
  const range = { startDate: fromDate, endDate: MAX_DATE };
  const occurrences = sortBy(await listStoredOccurrences(executor, range), 'id');
  return JSON.stringify([
    occurrences.map((occurrence) => ({ ...occurrence, status: occurrence.status === 'done' })),
    sortBy(await listRecurringTemplates(executor, fromDate), 'id'),
    await listDayOffDates(executor, range),
  ]);
}
