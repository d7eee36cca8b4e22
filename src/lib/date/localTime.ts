import { millisecondsInMinute } from 'date-fns/constants';

import type { LocalDate } from './localDate';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

/** Wall-clock minutes since midnight; `endMin` is exclusive. */
export interface TimeRange {
  startMin: number;
  endMin: number;
}

export function getMinuteOfDay(dateTime: Date): number {
  return dateTime.getHours() * MINUTES_PER_HOUR + dateTime.getMinutes();
}

/** Returns the UTC timestamp whose fields equal the local fields of `timestamp`. */
function toWallClockMs(timestamp: number): number {
  return timestamp - new Date(timestamp).getTimezoneOffset() * millisecondsInMinute;
}

/**
 * Returns the instant of wall-clock `minute` on `date`. A time that a daylight-saving change skips
 * resolves to the end of the gap, and a repeated time to its first instance.
 */
export function toLocalDateTime(date: LocalDate, minute: number): Date {
  const utcDate = new Date(date);
  const requestedWallClockMs = utcDate.getTime() + minute * millisecondsInMinute;
  let timestamp = new Date(
    utcDate.getUTCFullYear(),
    utcDate.getUTCMonth(),
    utcDate.getUTCDate(),
    0,
    minute,
  ).getTime();

  // The Date constructor moves a skipped time forward by the gap's length, past the gap's end.
  while (toWallClockMs(timestamp - millisecondsInMinute) > requestedWallClockMs) {
    timestamp -= millisecondsInMinute;
  }
  return new Date(timestamp);
}
