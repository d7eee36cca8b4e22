import keyBy from 'lodash/keyBy';

import {
  addDays,
  DAYS_PER_WEEK,
  getWeekRange,
  listDates,
  type LocalDate,
  type WeekStart,
} from '@/lib/date/localDate';
import type { StreakState } from '@/lib/streaks/types';

import type { HeatmapDay } from './types';

export const HEATMAP_WEEK_COUNT = 53;
const MAX_LEVEL = 4;

export interface HeatmapCell {
  date: LocalDate;
  /** Null when `date` has no streak day. */
  state: StreakState | null;
  minutes: number;
  /** 0 without minutes; otherwise 1 to `MAX_LEVEL`, in proportion to the largest cell. */
  level: number;
  columnIndex: number;
  rowIndex: number;
}

/** Returns a cell for each date through `today`, oldest first, with one column for each week. */
export function buildHeatmapCells(
  days: readonly HeatmapDay[],
  today: LocalDate,
  weekStart: WeekStart,
): HeatmapCell[] {
  const firstWeekDate = addDays(today, (1 - HEATMAP_WEEK_COUNT) * DAYS_PER_WEEK);
  const { startDate } = getWeekRange(firstWeekDate, weekStart);
  const dates = listDates({ startDate, endDate: today });
  const daysByDate = keyBy(days, 'date');
  const maxMinutes = Math.max(1, ...dates.map((date) => daysByDate[date]?.minutes ?? 0));

  return dates.map((date, index) => {
    const { state, minutes } = daysByDate[date] ?? { state: null, minutes: 0 };
    return {
      date,
      state,
      minutes,
      level: Math.ceil((MAX_LEVEL * minutes) / maxMinutes),
      columnIndex: Math.floor(index / DAYS_PER_WEEK),
      rowIndex: index % DAYS_PER_WEEK,
    };
  });
}
