import {
  addDays,
  type DateRange,
  type LocalDate,
  SUPPORTED_DATE_RANGE,
} from '@/lib/date/localDate';

/** A number of days that ends today, all time, or a custom range. */
export type StatisticsWindow = number | 'all' | DateRange;

export function getWindowRange(statisticsWindow: StatisticsWindow, today: LocalDate): DateRange {
  // Extends past today, because moving the clock back can leave check-ins on later dates.
  if (statisticsWindow === 'all') return SUPPORTED_DATE_RANGE;
  if (typeof statisticsWindow === 'object') return statisticsWindow;
  return { startDate: addDays(today, 1 - statisticsWindow), endDate: today };
}
