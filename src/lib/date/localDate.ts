import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import times from 'lodash/times';

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** 0 is Sunday and 1 is Monday. */
export type WeekStart = 0 | 1;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const DAYS_PER_WEEK = 7;

/** The end of an unbounded range. The index `BlockTemplate_recurring` contains this literal. */
export const MAX_DATE: LocalDate = '9999-12-31';

/** Bounds the number of days that a refresh iterates over. */
export const SUPPORTED_DATE_RANGE: DateRange = { startDate: '1900-01-01', endDate: '2999-12-31' };

export function toLocalDate(dateTime: Date): LocalDate {
  return lightFormat(dateTime, 'yyyy-MM-dd');
}

// Date.parse reads a date-only string as UTC, where every day has 24 hours, so the arithmetic
// below is independent of the device's time zone.

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns true if `text` is an existing date within `SUPPORTED_DATE_RANGE`. */
export function isValidDate(text: string): boolean {
  if (text < SUPPORTED_DATE_RANGE.startDate || text > SUPPORTED_DATE_RANGE.endDate) return false;
  return !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;
}

/** Returns `laterDate - earlierDate` in days. */
export function getDayDifference(laterDate: LocalDate, earlierDate: LocalDate): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / millisecondsInDay;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const utcDate = new Date(date);
  utcDate.setUTCMonth(utcDate.getUTCMonth() + monthOffset, 1);
  return utcDate.toISOString().slice(0, 10);
}

export function countDays({ startDate, endDate }: DateRange): number {
  return getDayDifference(endDate, startDate) + 1;
}

export function listDates(range: DateRange): LocalDate[] {
  return times(countDays(range), (index) => addDays(range.startDate, index));
}

export function toSingleDateRange(date: LocalDate): DateRange {
  return { startDate: date, endDate: date };
}

/** Returns the smallest range that contains `dates`, or null when `dates` is empty. */
export function getEnclosingRange(dates: readonly LocalDate[]): DateRange | null {
  const sortedDates = [...dates].sort();
  const startDate = sortedDates[0];
  const endDate = sortedDates.at(-1);
  return startDate && endDate ? { startDate, endDate } : null;
}

export function getWeekRange(date: LocalDate, weekStart: WeekStart): DateRange {
  const dayIndex = (getWeekday(date) - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const startDate = addDays(date, -dayIndex);
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

/** Returns the seven weekday numbers in display order. */
export function listWeekdays(weekStart: WeekStart): number[] {
  return times(DAYS_PER_WEEK, (index) => (weekStart + index) % DAYS_PER_WEEK);
}
