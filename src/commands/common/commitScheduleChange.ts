import { getEnclosingRange } from '@/lib/date/localDate';
import { AppError } from '@/lib/errors/AppError';
import { listOccurrences } from '@/lib/schedule/occurrences';
import { findOverlaps } from '@/lib/schedule/overlap';
import { listIds, listStoredOccurrencesByIds, writeScheduleChange } from '@/lib/schedule/sql';
import { getOccurrenceStatus } from '@/lib/schedule/status';
import type { BlockOccurrence, ScheduleChange } from '@/lib/schedule/types';
import { findTask } from '@/lib/tasks/sql';
import type { SqlExecutor } from '@/services/Database';

import { updateDerivedState } from './updateDerivedState';

export interface CommittedScheduleChange extends ScheduleChange {
  didCompleteChallenges: boolean;
}

async function assertNoOverlap(
  executor: SqlExecutor,
  occurrences: readonly BlockOccurrence[],
): Promise<void> {
  const range = getEnclosingRange(occurrences.map(({ date }) => date));
  if (!range) return;
  const [overlap] = findOverlaps(occurrences, await listOccurrences(executor, range));
  if (!overlap) return;

  const task = await findTask(executor, overlap.existing.taskId);
  throw new AppError(
    { code: 'block_overlap', taskName: task?.name ?? '' },
    `occurrence ${overlap.candidate.id} overlaps occurrence ${overlap.existing.id}`,
  );
}

/**
 * Writes `change` and updates derived state. Throws when the result contains an overlap, so the
 * caller's transaction rolls back. Every command that changes the schedule ends here.
 */
export async function commitScheduleChange(
  executor: SqlExecutor,
  now: Date,
  { before, after }: ScheduleChange,
): Promise<CommittedScheduleChange> {
  const occurrences = (after.occurrences ?? []).map((occurrence) => ({
    ...occurrence,
    status: getOccurrenceStatus(occurrence, now),
  }));
  const change = { before, after: { ...after, occurrences } };

  await writeScheduleChange(executor, change);
  await assertNoOverlap(executor, occurrences);
  const { didCompleteChallenges } = await updateDerivedState(executor, now, [
    ...(before.occurrences ?? []),
    ...occurrences,
  ]);
  return { ...change, didCompleteChallenges };
}

/** Commits new values for `occurrences`, storing those that were only computed so far. */
export async function commitOccurrences(
  executor: SqlExecutor,
  now: Date,
  occurrences: BlockOccurrence[],
): Promise<CommittedScheduleChange> {
  const storedOccurrences = await listStoredOccurrencesByIds(executor, listIds(occurrences));
  return commitScheduleChange(executor, now, {
    before: { occurrences: storedOccurrences },
    after: { occurrences },
  });
}
