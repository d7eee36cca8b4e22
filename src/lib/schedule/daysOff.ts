import { addDays, type DateRange, type LocalDate, MAX_DATE } from '@/lib/date/localDate';
import type { SqlExecutor } from '@/services/Database';

import { listDayOffDates } from './sql';

/** Returns the consecutive days off around `date`, from `today` on. */
export async function getDayOffRange(
  executor: SqlExecutor,
  { date, today }: { date: LocalDate; today: LocalDate },
): Promise<DateRange> {
  const dayOffDates = new Set(
    await listDayOffDates(executor, { startDate: today, endDate: MAX_DATE }),
  );
  let startDate = date;
  let endDate = date;
  while (dayOffDates.has(addDays(startDate, -1))) startDate = addDays(startDate, -1);
  while (dayOffDates.has(addDays(endDate, 1))) endDate = addDays(endDate, 1);
  return { startDate, endDate };
}
