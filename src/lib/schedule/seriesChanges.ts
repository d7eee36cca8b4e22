import partition from 'lodash/partition';
import unionBy from 'lodash/unionBy';

import { addDays, type LocalDate } from '@/lib/date/localDate';

import { occupiesTimeSlot } from './overlap';
import { createSingleDateRule } from './recurrence';
import type { BlockOccurrence, BlockTemplate, ScheduleRows } from './types';

/** Every template of one series, and its stored occurrences from the edited date on. */
export type SeriesRows = Pick<ScheduleRows, 'templates' | 'occurrences'>;

export function cancelOccurrence(occurrence: BlockOccurrence): BlockOccurrence {
  return {
    ...occurrence,
    cancelled: true,
    cancelledByDayOff: false,
    cancelledWithFirstHalf: false,
  };
}

export function cancelSecondHalf(occurrence: BlockOccurrence): BlockOccurrence {
  return { ...cancelOccurrence(occurrence), cancelledWithFirstHalf: true };
}

/** Returns the templates that start before `fromDate`, each ending before `fromDate`. */
function truncateTemplates(templates: BlockTemplate[], fromDate: LocalDate): BlockTemplate[] {
  return templates
    .filter((template) => template.startDate < fromDate)
    .map((template) =>
      template.endDate !== null && template.endDate < fromDate
        ? template
        : { ...template, endDate: addDays(fromDate, -1) },
    );
}

/**
 * Returns `series` with `template` in force from its `startDate`. Done occurrences, later one-day
 * edits and later deletions take precedence over `generatedOccurrences`.
 */
export function replaceSeriesTail(
  series: SeriesRows,
  template: BlockTemplate,
  generatedOccurrences: BlockOccurrence[],
): SeriesRows {
  const exceptions = series.occurrences
    .filter((occurrence) => {
      const isDeleted = !occupiesTimeSlot(occurrence) && !occurrence.cancelledWithFirstHalf;
      const isEdited = occurrence.overridden || isDeleted;
      return occurrence.status === 'done' || (isEdited && occurrence.date > template.startDate);
    })
    .map((occurrence) => ({ ...occurrence, templateId: template.id, overridden: true }));

  return {
    templates: [...truncateTemplates(series.templates, template.startDate), template],
    occurrences: unionBy(exceptions, generatedOccurrences, 'id'),
  };
}

/**
 * Returns `series` ending before `fromDate`. A done occurrence stays stored, with a template that
 * generates nothing, because its check-in references it.
 */
export function removeSeriesTail(series: SeriesRows, fromDate: LocalDate): SeriesRows {
  const doneOccurrences = series.occurrences.filter(({ status }) => status === 'done');
  const [selected, later] = partition(doneOccurrences, ({ date }) => date === fromDate);
  const referencedTemplates = series.templates
    .filter((template) => template.startDate >= fromDate)
    .filter((template) => doneOccurrences.some(({ templateId }) => templateId === template.id))
    .map((template) => ({ ...template, ...createSingleDateRule(template.startDate) }));

  return {
    templates: [...truncateTemplates(series.templates, fromDate), ...referencedTemplates],
    occurrences: [...selected.map(cancelOccurrence), ...later],
  };
}
