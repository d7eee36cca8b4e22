import type { DateRange } from '@/lib/date/localDate';
import { toCaseFoldedKey } from '@/lib/text';
import type { SqlExecutor, SqlValue } from '@/services/Database';

import type { CheckIn, CheckInWithTask } from './types';

export const CHECK_IN_PAGE_SIZE = 40;

export interface CheckInFilter {
  taskId?: string;
  range?: DateRange;
  /** Matches a substring of the reflection or the task name, ignoring case. */
  searchText?: string;
}

/** The last row of the previous page. */
export type CheckInCursor = Pick<CheckIn, 'date' | 'startMin' | 'id'>;

// CROSS JOIN keeps CheckIn as the outer loop, so its index supplies the order.
const SELECT_CHECK_INS = `
  SELECT CheckIn.*, Task.name AS taskName, Task.color
  FROM CheckIn CROSS JOIN Task ON Task.id = CheckIn.taskId`;

export async function findCheckIn(
  executor: SqlExecutor,
  checkInId: string,
): Promise<CheckInWithTask | null> {
  const [checkIn] = await executor.getRows<CheckInWithTask>(
    `${SELECT_CHECK_INS} WHERE CheckIn.id = ?`,
    [checkInId],
  );
  return checkIn ?? null;
}

/** Returns up to `CHECK_IN_PAGE_SIZE` check-ins after `cursor`, newest first. */
export function listCheckInPage(
  executor: SqlExecutor,
  { taskId, range, searchText = '' }: CheckInFilter,
  cursor: CheckInCursor | null,
): Promise<CheckInWithTask[]> {
  const conditions = ['true'];
  const parameters: SqlValue[] = [];
  const searchKey = toCaseFoldedKey(searchText);

  if (taskId) {
    conditions.push('taskId = ?');
    parameters.push(taskId);
  }
  if (range) {
    // SQLite seeks by one upper bound only, so the range also ends at the cursor.
    conditions.push('date BETWEEN ? AND ?');
    parameters.push(range.startDate, cursor?.date ?? range.endDate);
  }
  if (searchKey) {
    // Unlike LIKE, instr has no wildcards. The subquery tests each name once, before the join.
    conditions.push(
      '(instr(reflectionKey, ?) OR taskId IN (SELECT id FROM Task WHERE instr(nameKey, ?)))',
    );
    parameters.push(searchKey, searchKey);
  }
  if (cursor) {
    conditions.push('(date, startMin, CheckIn.id) < (?, ?, ?)');
    parameters.push(cursor.date, cursor.startMin, cursor.id);
  }

  return executor.getRows<CheckInWithTask>(
    `${SELECT_CHECK_INS} WHERE ${conditions.join(' AND ')}
     ORDER BY date DESC, startMin DESC, CheckIn.id DESC LIMIT ${CHECK_IN_PAGE_SIZE}`,
    parameters,
  );
}
