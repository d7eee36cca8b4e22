import type { LocalDate } from '@/lib/date/localDate';
import { MINUTES_PER_DAY, type TimeRange } from '@/lib/date/localTime';
import { DEFAULT_BREAK_NAME, isValidTaskName } from '@/lib/tasks/names';
import { cleanText } from '@/lib/text';

import { createSingleDateRule, findFirstMatchingDate } from './recurrence';
import type { BlockKind, RecurrenceRule } from './types';

/** Times are multiples of this value, which is also the minimum block length. */
export const SLOT_MINUTES = 15;

/** The values of the Block Editor's form. */
export interface BlockInput extends TimeRange, Omit<RecurrenceRule, 'startDate'> {
  date: LocalDate;
  taskName: string;
  /** Null keeps the colour of an existing task and gives a new task the least used colour. */
  color: string | null;
  kind: BlockKind;
  blockApps: boolean;
}

export const NEW_BLOCK_DEFAULTS: Omit<BlockInput, 'date' | keyof TimeRange> = {
  taskName: '',
  color: null,
  kind: 'task',
  blockApps: false,
  recurrence: 'none',
  weekdays: [],
  endDate: null,
};

export type BlockInputField = 'taskName' | 'times' | 'weekdays' | 'endDate';

export function floorToSlot(minute: number): number {
  return Math.floor(minute / SLOT_MINUTES) * SLOT_MINUTES;
}

export function getTaskName(input: BlockInput): string {
  return cleanText(input.taskName) || (input.kind === 'break' ? DEFAULT_BREAK_NAME : '');
}

export function getRecurrenceRule(input: BlockInput): RecurrenceRule {
  const { recurrence, date, endDate } = input;
  if (recurrence === 'none') return createSingleDateRule(date);
  const weekdays = recurrence === 'custom' ? [...input.weekdays].sort() : [];
  return { recurrence, weekdays, startDate: date, endDate };
}

export function isValidTimeRange({ startMin, endMin }: TimeRange): boolean {
  const isAligned = startMin % SLOT_MINUTES === 0 && endMin % SLOT_MINUTES === 0;
  return isAligned && startMin >= 0 && startMin < endMin && endMin <= MINUTES_PER_DAY;
}

export function listInvalidFields(input: BlockInput): BlockInputField[] {
  const invalidFields: BlockInputField[] = [];
  if (!isValidTaskName(getTaskName(input))) invalidFields.push('taskName');
  if (!isValidTimeRange(input)) invalidFields.push('times');
  if (input.recurrence === 'custom' && input.weekdays.length === 0) {
    invalidFields.push('weekdays');
  } else if (!findFirstMatchingDate(getRecurrenceRule(input))) {
    invalidFields.push('endDate');
  }
  return invalidFields;
}
