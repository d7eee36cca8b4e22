import type { LocalDate } from '@/lib/date/localDate';

import type { StreakDay } from './types';

/** Only the first missed day of a run can be mended. `previousDay` is undefined on the first day. */
function isMendableAfter(previousDay: StreakDay | undefined): boolean {
  return previousDay === undefined || previousDay.state === 'done';
}

/**
 * Marks each day that is not done as `mended` or `missed`. `days` are consecutive scheduled days
 * of one task; the first element is treated as the task's first day.
 */
export function resolveMendedDays(days: readonly StreakDay[]): StreakDay[] {
  return days.map((day, index) => {
    if (day.state === 'done') return day;
    const isMended = isMendableAfter(days[index - 1]) && days[index + 1]?.state === 'done';
    return { ...day, state: isMended ? 'mended' : 'missed' };
  });
}

/** Returns the date of the last of `days` when a check-in on the next scheduled day mends it. */
export function getMendableDate(days: readonly StreakDay[]): LocalDate | undefined {
  const lastDay = days.at(-1);
  return lastDay?.state === 'missed' && isMendableAfter(days.at(-2)) ? lastDay.date : undefined;
}
