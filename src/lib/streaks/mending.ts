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
