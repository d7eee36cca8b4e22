import type { LocalDate } from '@/lib/date/localDate';

import type { StreakDay } from './types';

/**
 * Marks each day that is not done as `mended` or `missed`. `days` are consecutive scheduled days
 * of one task; the first element is treated as the task's first day.
 */
export function resolveMendedDays(days: readonly StreakDay[]): StreakDay[] {
  return days.map((day, index) => {
    if (day.state === 'done') return day;
    const isSingleMiss = index === 0 || days[index - 1]?.state === 'done';
    const isMended = isSingleMiss && days[index + 1]?.state === 'done';
    return { ...day, state: isMended ? 'mended' : 'missed' };
  });
}

/** Returns the date of the last of `days` when a check-in on the next scheduled day mends it. */
export function getMendableDate(days: readonly StreakDay[]): LocalDate | undefined {
  const lastDay = days.at(-1);
  return lastDay?.state === 'missed' && days.at(-2)?.state !== 'missed' ? lastDay.date : undefined;
}
