import isEqual from 'lodash/isEqual';

import { insertRows, upsertRows } from '@/database/tables';
import type { LocalDate } from '@/lib/date/localDate';
import { findRewardPick } from '@/lib/rewards/sql';
import type { Settings } from '@/lib/settings';
import type { SqlExecutor } from '@/services/Database';

import { applyActivity, areChallengesComplete, createDailyChallenges } from './rules';
import { getDayActivity, listChallenges, listQualifyingStreaks } from './sql';

/** Creates the challenges of `date` unless they exist. Returns true when it created them. */
export async function generateChallenges(
  executor: SqlExecutor,
  date: LocalDate,
  settings: Settings,
): Promise<boolean> {
  if ((await listChallenges(executor, date)).length > 0) return false;
  const hasStreak = (await listQualifyingStreaks(executor, date)).length > 0;
  await insertRows(executor, 'DailyChallenge', createDailyChallenges(date, settings, hasStreak));
  await updateChallengeProgress(executor, date);
  return true;
}

/**
 * Recomputes progress on `date`, unless a pick has frozen it. Returns true when this call
 * completed the set.
 */
export async function updateChallengeProgress(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<boolean> {
  const stored = await listChallenges(executor, date);
  if (stored.length === 0 || (await findRewardPick(executor, date))) return false;

  const activity = await getDayActivity(executor, date);
  const updated = stored.map((challenge) => applyActivity(challenge, activity));
  if (isEqual(updated, stored)) return false;
  await upsertRows(executor, 'DailyChallenge', updated);
  return areChallengesComplete(updated);
}
