import { toLocalDate } from '@/lib/date/localDate';
import { parseOccurrenceId } from '@/lib/schedule/recurrence';
import { cancelOccurrence, removeSeriesTail, type SeriesRows } from '@/lib/schedule/seriesChanges';
import type { BlockOccurrence, EditScope } from '@/lib/schedule/types';
import type { SqlExecutor } from '@/services/Database';

import {
  commitOccurrences,
  commitScheduleChange,
  type CommittedScheduleChange,
} from './commitScheduleChange';
import { readSeriesRows } from './readSeriesRows';

function mergeSeriesRows(seriesRows: SeriesRows[]): SeriesRows {
  return {
    templates: seriesRows.flatMap((rows) => rows.templates),
    occurrences: seriesRows.flatMap((rows) => rows.occurrences),
  };
}

/** Removes `occurrences`, or their series from their dates on. Dates before today are unchanged. */
export async function commitRemoval(
  executor: SqlExecutor,
  now: Date,
  occurrences: readonly BlockOccurrence[],
  scope: EditScope,
): Promise<CommittedScheduleChange> {
  const today = toLocalDate(now);
  if (scope === 'occurrence') {
    const editableOccurrences = occurrences.filter(({ date }) => date >= today);
    return commitOccurrences(executor, now, editableOccurrences.map(cancelOccurrence));
  }

  const before: SeriesRows[] = [];
  const after: SeriesRows[] = [];
  for (const { id, date } of occurrences) {
    const fromDate = date < today ? today : date;
    const rows = await readSeriesRows(executor, parseOccurrenceId(id).seriesId, fromDate);
    before.push(rows);
    after.push(removeSeriesTail(rows, fromDate));
  }
  return commitScheduleChange(executor, now, {
    before: mergeSeriesRows(before),
    after: mergeSeriesRows(after),
  });
}
