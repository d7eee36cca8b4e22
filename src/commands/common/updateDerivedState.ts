import uniq from 'lodash/uniq';

import { upsertRows } from '@/database/tables';
import { updateChallengeProgress } from '@/lib/challenges/updateChallenges';
import { toLocalDate } from '@/lib/date/localDate';
import { listStatusCandidates } from '@/lib/schedule/sql';
import { getOccurrenceStatus } from '@/lib/schedule/status';
import type { TaskDate } from '@/lib/streaks/types';
import { updateStreakDays } from '@/lib/streaks/updateStreakDays';
import type { SqlExecutor } from '@/services/Database';

export interface DerivedStateUpdate {
  didChangeStatus: boolean;
  /** True when this update completed the last of today's challenges. */
  didCompleteChallenges: boolean;
}

/**
 * The only writer of time-dependent statuses, streak days and challenge progress.
 * `changedTaskDates` lists the occurrences that the calling command wrote or deleted.
 */
export async function updateDerivedState(
  executor: SqlExecutor,
  now: Date,
  changedTaskDates: readonly TaskDate[],
): Promise<DerivedStateUpdate> {
  const today = toLocalDate(now);

  const statusChanges = (await listStatusCandidates(executor, today)).flatMap((occurrence) => {
    const status = getOccurrenceStatus(occurrence, now);
    return status === occurrence.status ? [] : { ...occurrence, status };
  });
  await upsertRows(executor, 'BlockOccurrence', statusChanges);

  // An edit of a later date changes no streak day and no challenge.
  const elapsedTaskDates = changedTaskDates.filter(({ date }) => date <= today);
  await updateStreakDays(executor, [...elapsedTaskDates, ...statusChanges]);

  const earlierDates = elapsedTaskDates.map(({ date }) => date).filter((date) => date < today);
  for (const date of uniq(earlierDates)) await updateChallengeProgress(executor, date);
  const didCompleteChallenges = await updateChallengeProgress(executor, today);

  return { didChangeStatus: statusChanges.length > 0, didCompleteChallenges };
}
