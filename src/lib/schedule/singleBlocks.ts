import type { LocalDate } from '@/lib/date/localDate';

import { createOccurrence, createSingleDateRule, pickBlockFields } from './recurrence';
import type { BlockFields, BlockOccurrence, BlockTemplate, ScheduleChange } from './types';

/** The two rows of a block that does not recur. */
export interface SingleBlock {
  template: BlockTemplate;
  occurrence: BlockOccurrence;
}

export function createSingleBlock(id: string, fields: BlockFields, date: LocalDate): SingleBlock {
  const template = { id, seriesId: id, ...pickBlockFields(fields), ...createSingleDateRule(date) };
  return { template, occurrence: createOccurrence(template, date, false) };
}

export function toInsertion(blocks: readonly SingleBlock[]): ScheduleChange {
  const templates = blocks.map((block) => block.template);
  const occurrences = blocks.map((block) => block.occurrence);
  return { before: {}, after: { templates, occurrences } };
}
