import { addDays, DAYS_PER_WEEK } from '@/lib/date/localDate';
import { MINUTES_PER_DAY, type TimeRange } from '@/lib/date/localTime';

import type { BlockInput } from './blockInput';
import { listRuleWeekdays } from './recurrence';

export function isOvernight({ startMin, endMin }: TimeRange): boolean {
  return endMin < startMin;
}

export function getNextWeekday(weekday: number): number {
  return (weekday + 1) % DAYS_PER_WEEK;
}

function moveToNextDay(input: BlockInput): BlockInput {
  return {
    ...input,
    date: addDays(input.date, 1),
    endDate: input.endDate && addDays(input.endDate, 1),
    recurrence: input.recurrence === 'weekdays' ? 'custom' : input.recurrence,
    weekdays: listRuleWeekdays(input).map(getNextWeekday),
  };
}

/** Returns the part of `input` before midnight and, if it is overnight, the part after. */
export function splitAtMidnight(input: BlockInput): [BlockInput, BlockInput?] {
  if (!isOvernight(input)) return [input];
  return [{ ...input, endMin: MINUTES_PER_DAY }, moveToNextDay({ ...input, startMin: 0 })];
}
