import type { LocalDate } from '@/lib/date/localDate';
import type { SeriesRows } from '@/lib/schedule/seriesChanges';
import { listSeriesTemplates, listStoredSeriesOccurrences } from '@/lib/schedule/sql';
import type { SqlExecutor } from '@/services/Database';

export async function readSeriesRows(
  executor: SqlExecutor,
  seriesId: string,
  fromDate: LocalDate,
): Promise<SeriesRows> {
  return {
    templates: await listSeriesTemplates(executor, seriesId),
    occurrences: await listStoredSeriesOccurrences(executor, seriesId, fromDate),
  };
}
