import type { DateRange, LocalDate } from '@/lib/date/localDate';

/** The check-ins whose block starts in `hour` (0 to 23). */
export interface HourTotal {
  hour: number;
  checkInCount: number;
  minutes: number;
}

/** A task's longest run of done or mended days inside a date range. */
export interface TopStreak {
  taskId: string;
  taskName: string;
  color: string;
  streakLength: number;
}

export interface WindowStatistics {
  range: DateRange;
  /** Done task occurrences, deleted ones included. Each has exactly one check-in. */
  doneCount: number;
  missedCount: number;
  totalMinutes: number;
  /** 24 sums of check-in minutes, indexed by the hour of the block's start. */
  minutesByHour: number[];
  topStreaks: TopStreak[];
  /** The date of the earliest check-in, inside the window or not. */
  firstCheckInDate: LocalDate | null;
}
