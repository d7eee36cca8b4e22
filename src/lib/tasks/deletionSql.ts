import { selectOccurrences } from '@/lib/schedule/sql';
import type { BlockOccurrence } from '@/lib/schedule/types';
import type { TaskDate } from '@/lib/streaks/types';
import type { SqlExecutor } from '@/services/Database';

/** Returns the occurrences of the task's templates that belong to another task. */
export function listReassignedOccurrences(
  executor: SqlExecutor,
  taskId: string,
): Promise<BlockOccurrence[]> {
  return selectOccurrences(
    executor,
    'WHERE templateId IN (SELECT id FROM BlockTemplate WHERE taskId = ?1) AND taskId != ?1',
    [taskId],
  );
}

export function setCheckInOccurrence(
  executor: SqlExecutor,
  previousOccurrenceId: string,
  occurrenceId: string,
): Promise<void> {
  const sql = 'UPDATE CheckIn SET occurrenceId = ? WHERE occurrenceId = ?';
  return executor.runStatement(sql, [occurrenceId, previousOccurrenceId]);
}

/**
 * Turns the task's occurrences in other tasks' series into cancelled rows of those series. Without
 * a stored row, a series would compute an occurrence for that date again.
 */
export function cancelOccurrencesInOtherSeries(
  executor: SqlExecutor,
  taskId: string,
): Promise<void> {
  return executor.runStatement(
    `UPDATE BlockOccurrence
     SET taskId = BlockTemplate.taskId, kind = BlockTemplate.kind,
         blockApps = BlockTemplate.blockApps, cancelled = 1, cancelledByDayOff = 0,
         cancelledWithFirstHalf = 0, status = 'planned'
     FROM BlockTemplate
     WHERE BlockOccurrence.taskId = ?1 AND BlockTemplate.id = templateId AND BlockTemplate.taskId != ?1`,
    [taskId],
  );
}

export async function listTaskPhotoPaths(executor: SqlExecutor, taskId: string): Promise<string[]> {
  const rows = await executor.getRows<{ photoPath: string }>(
    'SELECT photoPath FROM CheckIn WHERE taskId = ? AND photoPath IS NOT NULL',
    [taskId],
  );
  return rows.map((row) => row.photoPath);
}

/** Returns the task's scheduled dates whose challenge progress no pick has frozen. */
export function listUnpickedChallengeDates(
  executor: SqlExecutor,
  taskId: string,
): Promise<TaskDate[]> {
  return executor.getRows<TaskDate>(
    `SELECT DISTINCT taskId, date FROM BlockOccurrence
     WHERE taskId = ? AND kind = 'task'
       AND date IN (SELECT date FROM DailyChallenge) AND date NOT IN (SELECT date FROM RewardPick)`,
    [taskId],
  );
}
