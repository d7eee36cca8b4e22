import {
  type ClockFormat,
  formatDate,
  formatRelativeDate,
  formatTime,
  getRelativeDayName,
} from '@/lib/date/format';
import { DAYS_PER_WEEK, getDayDifference, type LocalDate, toLocalDate } from '@/lib/date/localDate';
import { formatCheckInDeadline } from '@/lib/schedule/formatCheckInDeadline';
import { canCheckIn } from '@/lib/schedule/status';
import { getMendableDate } from '@/lib/streaks/mending';

import type { Goal } from './types';

export interface GoalStatus {
  /** `open`: a check-in is possible now. `mendable`: the next check-in mends a day. */
  kind: 'idle' | 'open' | 'mendable';
  text: string;
}

/** Returns "Monday" when `date` is less than a week from `today`, and otherwise "Mon 11 Jan". */
export function formatDayName(date: LocalDate, today: LocalDate): string {
  const isWithinWeek = Math.abs(getDayDifference(date, today)) < DAYS_PER_WEEK;
  return isWithinWeek ? formatDate(date, 'weekday') : formatRelativeDate(date, today);
}

function isDayDone(goal: Goal, date: LocalDate): boolean {
  return goal.recentDays.some((day) => day.date === date && day.state === 'done');
}

/** Returns the date of the chain's pending bead. A chain that is done for `today` has none. */
export function findPendingDate(goal: Goal, today: LocalDate): LocalDate | undefined {
  return isDayDone(goal, today) ? undefined : goal.nextOccurrence?.date;
}

function describeMend(goal: Goal, mendableDate: LocalDate, today: LocalDate): string {
  const missedDay = mendableDate === today ? 'today' : formatDayName(mendableDate, today);
  if (!goal.nextOccurrence) return `Plan a block to mend ${missedDay}`;

  const { date } = goal.nextOccurrence;
  const nextDay =
    getRelativeDayName(date, today)?.toLowerCase() ?? `on ${formatDayName(date, today)}`;
  return `Check in ${nextDay} to mend ${missedDay}`;
}

/** Returns the line that says what comes next for `goal`. The most urgent fact has priority. */
export function getGoalStatus(goal: Goal, now: Date, clockFormat: ClockFormat): GoalStatus {
  const { nextOccurrence: next, lastMissedOccurrence: missed } = goal;
  const today = toLocalDate(now);

  if (missed && canCheckIn(missed, now) && !isDayDone(goal, missed.date)) {
    const deadline = formatCheckInDeadline(missed, clockFormat);
    return { kind: 'open', text: `Still time: check in by ${deadline}` };
  }

  const mendableDate = getMendableDate(goal.recentDays);
  if (mendableDate) return { kind: 'mendable', text: describeMend(goal, mendableDate, today) };
  if (next?.status === 'open') return { kind: 'open', text: 'Open now' };
  if (isDayDone(goal, today) && next?.date !== today) return { kind: 'idle', text: 'Done today' };
  if (!next) return { kind: 'idle', text: 'Nothing planned' };

  const nextDay =
    getRelativeDayName(next.date, today)?.toLowerCase() ?? formatDayName(next.date, today);
  return { kind: 'idle', text: `Next: ${nextDay} at ${formatTime(next.startMin, clockFormat)}` };
}
