import min from 'lodash/min';

import { addDays, type LocalDate, toSingleDateRange } from '@/lib/date/localDate';
import { listOccurrences } from '@/lib/schedule/occurrences';
import { findFirstMatchingDate } from '@/lib/schedule/recurrence';
import { listRecurringTemplates, selectOccurrences } from '@/lib/schedule/sql';
import type { BlockOccurrence } from '@/lib/schedule/types';
import type { SqlExecutor } from '@/services/Database';

export function filterTaskOccurrences(
  occurrences: readonly BlockOccurrence[],
  taskId: string,
): BlockOccurrence[] {
  return occurrences.filter(
    (occurrence) =>
      occurrence.taskId === taskId && occurrence.kind === 'task' && !occurrence.cancelled,
  );
}

/** Returns the first date from `fromDate` with a stored occurrence or a matching template. */
async function findCandidateDate(
  executor: SqlExecutor,
  taskId: string,
  fromDate: LocalDate,
): Promise<LocalDate | undefined> {
  const [storedOccurrence] = await selectOccurrences(
    executor,
    `WHERE taskId = ? AND kind = 'task' AND date >= ? AND cancelled = 0 ORDER BY date LIMIT 1`,
    [taskId, fromDate],
  );
  const templateDates = (await listRecurringTemplates(executor, fromDate))
    .filter((template) => template.taskId === taskId && template.kind === 'task')
    .map((template) =>
      findFirstMatchingDate(
        template.startDate < fromDate ? { ...template, startDate: fromDate } : template,
      ),
    );
  return min([storedOccurrence?.date, ...templateDates]);
}

/** Returns the task's first occurrence on or after `fromDate`, also beyond the horizon. */
export async function findFirstOccurrence(
  executor: SqlExecutor,
  taskId: string,
  fromDate: LocalDate,
): Promise<BlockOccurrence | null> {
  const date = await findCandidateDate(executor, taskId, fromDate);
  if (!date) return null;

  // A deletion, a one-day edit or a day off can remove a template's occurrence on `date`.
  const occurrences = await listOccurrences(executor, toSingleDateRange(date));
  const [occurrence] = filterTaskOccurrences(occurrences, taskId);
  return occurrence ?? findFirstOccurrence(executor, taskId, addDays(date, 1));
}
