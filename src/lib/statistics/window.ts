import { addDays, type DateRange, type LocalDate } from '@/lib/date/localDate';

/** A number of days that ends today, all time, or a custom range. */
export type StatisticsWindow = number | 'all' | DateRange;

/** Extends past today, because moving the clock back can leave check-ins on later dates. */
const ALL_TIME_RANGE: DateRange = { startDate: '1900-01-01', endDate: '2999-12-31' };

export function getWindowRange(statisticsWindow: StatisticsWindow, today: LocalDate): DateRange {
  if (statisticsWindow === 'all') return ALL_TIME_RANGE;
  if (typeof statisticsWindow === 'object') return statisticsWindow;
  return { startDate: addDays(today, 1 - statisticsWindow), endDate: today };
}
