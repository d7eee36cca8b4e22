import {
  addDays,
  type DateRange,
  getWeekRange,
  type LocalDate,
  type WeekStart,
} from '@/lib/date/localDate';

/**
 * Returns the dates that are read together with `date`: its week, for the week strip, and one day
 * on each side, so that a step into the next or previous week shows its blocks at once.
 */
export function getTimetableRange(date: LocalDate, weekStart: WeekStart): DateRange {
  const { startDate, endDate } = getWeekRange(date, weekStart);
  return { startDate: addDays(startDate, -1), endDate: addDays(endDate, 1) };
}
