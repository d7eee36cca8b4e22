import clamp from 'lodash/clamp';

import { countDays, type LocalDate } from '@/lib/date/localDate';
import { MINUTES_PER_HOUR } from '@/lib/date/localTime';
import { formatNumber } from '@/lib/text';

import type { WindowStatistics } from './types';

/** Returns "86%", or "—" when the divisor is 0. Rounding alone never yields 0% or 100%. */
export function formatCompletionRate({
  doneCount,
  missedCount,
}: Pick<WindowStatistics, 'doneCount' | 'missedCount'>): string {
  if (doneCount + missedCount === 0) return '—';
  const percentage = Math.round((100 * doneCount) / (doneCount + missedCount));
  return `${clamp(percentage, doneCount > 0 ? 1 : 0, missedCount > 0 ? 99 : 100)}%`;
}

/** Returns "0.75" or "1,204.5". Two decimals are exact for a multiple of 15 minutes. */
export function formatTotalHours(totalMinutes: number): string {
  return formatNumber(totalMinutes / MINUTES_PER_HOUR, 2);
}

/** Averages over the days of `range` from the first check-in through `today`. */
export function getDailyAverageMinutes(
  {
    range,
    totalMinutes,
    firstCheckInDate,
  }: Pick<WindowStatistics, 'range' | 'totalMinutes' | 'firstCheckInDate'>,
  today: LocalDate,
): number {
  if (firstCheckInDate === null) return 0;
  const dayCount = countDays({
    startDate: firstCheckInDate > range.startDate ? firstCheckInDate : range.startDate,
    endDate: today < range.endDate ? today : range.endDate,
  });
  return Math.round(totalMinutes / Math.max(dayCount, 1));
}
