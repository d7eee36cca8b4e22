import { insertRows, upsertRows } from '@/database/tables';
import type { CheckIn } from '@/lib/checkIns/types';
import { type LocalDate, toLocalDate } from '@/lib/date/localDate';
import { AppError } from '@/lib/errors/AppError';
import { getCheckInWindowState } from '@/lib/schedule/status';
import type { BlockOccurrence } from '@/lib/schedule/types';
import { findPreviousStreakDay, getStreakLength } from '@/lib/streaks/sql';
import { toCaseFoldedKey } from '@/lib/text';
import type { SqlExecutor } from '@/services/Database';

import { getScheduledBlock } from '../common/scheduleGuards';
import { updateDerivedState } from '../common/updateDerivedState';

export interface SaveCheckInResult {
  checkIn: CheckIn;
  streakLength: number;
  /** The missed day that this check-in mended. */
  mendedDate: LocalDate | null;
  didCompleteChallenges: boolean;
}

function assertCanCheckIn(occurrence: BlockOccurrence, now: Date): void {
  if (occurrence.kind === 'break') {
    throw new AppError({ code: 'block_not_found' }, `occurrence ${occurrence.id} has kind break`);
  }
  if (occurrence.status === 'done') {
    throw new AppError({ code: 'check_in_exists' }, `occurrence ${occurrence.id} has a check-in`);
  }
  const windowState = getCheckInWindowState(occurrence, now);
  if (windowState !== 'open') {
    throw new AppError(
      { code: windowState === 'pending' ? 'check_in_not_open' : 'check_in_closed' },
      `check-in window of occurrence ${occurrence.id} is ${windowState} at ${now.toISOString()}`,
    );
  }
}

/** Validates the window at `fields.createdAt`, which precedes `now` by the photo's encoding time. */
export async function insertCheckIn(
  executor: SqlExecutor,
  now: Date,
  fields: Pick<CheckIn, 'id' | 'occurrenceId' | 'reflection' | 'photoPath' | 'createdAt'>,
): Promise<SaveCheckInResult> {
  const block = await getScheduledBlock(executor, fields.occurrenceId);
  assertCanCheckIn(block, new Date(fields.createdAt));
  const { taskId, date, startMin, endMin } = block;
  const checkIn: CheckIn = {
    ...fields,
    taskId,
    date,
    startMin,
    minutes: endMin - startMin,
    reflectionKey: toCaseFoldedKey(fields.reflection),
  };

  const previousDayBefore = await findPreviousStreakDay(executor, taskId, date);
  await upsertRows(executor, 'BlockOccurrence', [{ ...block, status: 'done' }]);
  await insertRows(executor, 'CheckIn', [checkIn]);
  const { didCompleteChallenges } = await updateDerivedState(executor, now, [block]);
  const previousDay = await findPreviousStreakDay(executor, taskId, date);
  const didMend = previousDay?.state === 'mended' && previousDayBefore?.state !== 'mended';

  return {
    checkIn,
    streakLength: await getStreakLength(executor, taskId, toLocalDate(now)),
    mendedDate: didMend ? previousDay.date : null,
    didCompleteChallenges,
  };
}
