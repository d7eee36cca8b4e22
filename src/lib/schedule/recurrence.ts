import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekday,
  listDates,
  type LocalDate,
} from '@/lib/date/localDate';

import type { BlockFields, BlockOccurrence, BlockTemplate, RecurrenceRule } from './types';

/** Occurrences are stored through today plus this number of days. */
export const HORIZON_DAYS = 14;

export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const PRESET_WEEKDAYS = { none: [], daily: [0, 1, 2, 3, 4, 5, 6], weekdays: MONDAY_TO_FRIDAY };

/** A series has one id per date, whether that occurrence is stored yet or not. */
export function toOccurrenceId(seriesId: string, date: LocalDate): string {
  return `${date}_${seriesId}`;
}

export function parseOccurrenceId(occurrenceId: string): { seriesId: string; date: LocalDate } {
  return { date: occurrenceId.slice(0, 10), seriesId: occurrenceId.slice(11) };
}

export function listRuleWeekdays(rule: Pick<RecurrenceRule, 'recurrence' | 'weekdays'>): number[] {
  return rule.recurrence === 'custom' ? rule.weekdays : PRESET_WEEKDAYS[rule.recurrence];
}

function matchesDate(rule: RecurrenceRule, date: LocalDate): boolean {
  if (date < rule.startDate || (rule.endDate !== null && date > rule.endDate)) return false;
  if (rule.recurrence === 'none') return date === rule.startDate;
  return listRuleWeekdays(rule).includes(getWeekday(date));
}

export function findFirstMatchingDate(rule: RecurrenceRule): LocalDate | undefined {
  const { startDate } = rule;
  const firstWeek = listDates({ startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) });
  return firstWeek.find((date) => matchesDate(rule, date));
}

export function createSingleDateRule(date: LocalDate): RecurrenceRule {
  return { recurrence: 'none', weekdays: [], startDate: date, endDate: date };
}

export function pickBlockFields(block: BlockFields): BlockFields {
  const { taskId, kind, startMin, endMin, blockApps } = block;
  return { taskId, kind, startMin, endMin, blockApps };
}

export function createOccurrence(
  template: BlockTemplate,
  date: LocalDate,
  isDayOff: boolean,
): BlockOccurrence {
  return {
    id: toOccurrenceId(template.seriesId, date),
    templateId: template.id,
    date,
    ...pickBlockFields(template),
    overridden: false,
    cancelled: isDayOff,
    cancelledByDayOff: isDayOff,
    cancelledWithFirstHalf: false,
    status: 'planned',
  };
}

export function expandTemplates(
  templates: readonly BlockTemplate[],
  range: DateRange,
  dayOffDates: readonly LocalDate[],
): BlockOccurrence[] {
  const dayOffDateSet = new Set(dayOffDates);
  return listDates(range).flatMap((date) =>
    templates
      .filter((template) => matchesDate(template, date))
      .map((template) => createOccurrence(template, date, dayOffDateSet.has(date))),
  );
}
