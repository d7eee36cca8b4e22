import { format } from 'date-fns/format';

import { addDays, type DateRange, getDayDifference, type LocalDate } from './localDate';
import { MINUTES_PER_HOUR, type TimeRange, toLocalDateTime } from './localTime';

export type ClockFormat = '24h' | '12h';

const REFERENCE_SUNDAY = '2023-01-01';

const DATE_PATTERNS = {
  /** Wednesday 13 January */
  long: 'EEEE d MMMM',
  /** Wednesday 13 January 2027 */
  longWithYear: 'EEEE d MMMM yyyy',
  /** Wed 13 Jan */
  short: 'EEE d MMM',
  /** 13 Jan 2027 */
  shortWithYear: 'd MMM yyyy',
  dayAndMonth: 'd MMM',
  day: 'd',
  weekday: 'EEEE',
  month: 'MMM',
  monthAndYear: 'MMMM yyyy',
  shortMonthAndYear: 'MMM yyyy',
};

const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

export function formatDate(date: LocalDate, style: keyof typeof DATE_PATTERNS): string {
  return format(toLocalDateTime(date, 0), DATE_PATTERNS[style]);
}

/** Returns "Yesterday", "Today" or "Tomorrow", and undefined for any other date. */
export function getRelativeDayName(date: LocalDate, today: LocalDate): string | undefined {
  return RELATIVE_DAY_NAMES[getDayDifference(date, today)];
}

export function isSameYear(date: LocalDate, otherDate: LocalDate): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** Returns "Yesterday", "Mon 11 Jan" or, in another year, "11 Jan 2026". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const style = isSameYear(date, today) ? 'short' : 'shortWithYear';
  return getRelativeDayName(date, today) ?? formatDate(date, style);
}

/** Returns "4 Jan – 13 Jan 2027", naming each year once. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const endText = formatDate(endDate, 'shortWithYear');
  if (startDate === endDate) return endText;
  const startStyle = isSameYear(startDate, endDate) ? 'dayAndMonth' : 'shortWithYear';
  return `${formatDate(startDate, startStyle)} – ${endText}`;
}

export function formatWeekday(weekday: number): string {
  return formatDate(addDays(REFERENCE_SUNDAY, weekday), 'weekday');
}

/** Returns "09:00" or "9:00 am". Minute 1440 is "24:00" or "12:00 am". */
export function formatTime(minuteOfDay: number, clockFormat: ClockFormat): string {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const minuteText = String(minuteOfDay % MINUTES_PER_HOUR).padStart(2, '0');
  if (clockFormat === '24h') return `${String(hour).padStart(2, '0')}:${minuteText}`;
  return `${hour % 12 || 12}:${minuteText} ${hour % 24 < 12 ? 'am' : 'pm'}`;
}

export function formatTimeRange(range: TimeRange, clockFormat: ClockFormat): string {
  return `${formatTime(range.startMin, clockFormat)}–${formatTime(range.endMin, clockFormat)}`;
}

/** Returns "09:00 to 10:00", for an accessible name. */
export function formatSpokenTimeRange(range: TimeRange, clockFormat: ClockFormat): string {
  return formatTimeRange(range, clockFormat).replace('–', ' to ');
}

/** Returns "45 min", "1 h" or "1 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
