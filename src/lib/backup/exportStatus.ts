import { getMetadata } from '@/database/metadata';
import { getRelativeDayName } from '@/lib/date/format';
import { addDays, getDayDifference, type LocalDate, toLocalDate } from '@/lib/date/localDate';
import { formatCount } from '@/lib/text';
import type { SqlExecutor } from '@/services/Database';

const OVERDUE_DAY_COUNT = 30;

export interface ExportStatus {
  lastExportDate: LocalDate | null;
  /** The date of the oldest check-in that no export contains. */
  firstUnexportedDate: LocalDate | null;
}

export async function getExportStatus(executor: SqlExecutor): Promise<ExportStatus> {
  const lastExportAt = await getMetadata(executor, 'lastExportAt');
  const lastExportDate = lastExportAt && toLocalDate(new Date(lastExportAt));
  // The date bound uses the index. A check-in saved after midnight has the previous day's date.
  const [checkIn] = await executor.getRows<{ date: LocalDate }>(
    'SELECT date FROM CheckIn WHERE date >= ? AND createdAt > ? ORDER BY date LIMIT 1',
    [lastExportDate ? addDays(lastExportDate, -1) : '', lastExportAt ?? ''],
  );
  return { lastExportDate, firstUnexportedDate: checkIn?.date ?? null };
}

export function isExportOverdue(status: ExportStatus, today: LocalDate): boolean {
  return getDayDifference(today, status.firstUnexportedDate ?? today) >= OVERDUE_DAY_COUNT;
}

/** Returns "Never", "Today", "Yesterday" or "3 days ago". A later date counts as `today`. */
export function formatLastExport({ lastExportDate }: ExportStatus, today: LocalDate): string {
  if (lastExportDate === null) return 'Never';
  const date = lastExportDate < today ? lastExportDate : today;
  return (
    getRelativeDayName(date, today) ?? `${formatCount(getDayDifference(today, date), 'day')} ago`
  );
}
