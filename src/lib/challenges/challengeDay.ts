import { type LocalDate, toSingleDateRange } from '@/lib/date/localDate';
import { findRewardPick } from '@/lib/rewards/sql';
import type { RewardPick } from '@/lib/rewards/types';
import { listScheduledBlocks } from '@/lib/schedule/scheduledBlocks';
import { isDayOff } from '@/lib/schedule/sql';
import type { ScheduledBlock } from '@/lib/schedule/types';
import { getStreakLength } from '@/lib/streaks/sql';
import type { SqlExecutor } from '@/services/Database';

import { getDayActivity, listChallenges, listQualifyingStreaks } from './sql';
import type { DailyChallenge, DayActivity, QualifyingStreak } from './types';

/** The challenges of one date, with the data that explains their progress and next steps. */
export interface ChallengeDay {
  challenges: DailyChallenge[];
  rewardPick: RewardPick | null;
  isDayOff: boolean;
  blocks: ScheduledBlock[];
  checkIns: DayActivity['checkIns'];
  /** The streaks that count for `keep_streak`, as they were before the date. */
  qualifyingStreaks: QualifyingStreak[];
  /** The longest of `qualifyingStreaks` that has a check-in, counted through the date. */
  extendedStreak: QualifyingStreak | undefined;
}

export async function getChallengeDay(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<ChallengeDay> {
  const { checkIns } = await getDayActivity(executor, date);
  const qualifyingStreaks = await listQualifyingStreaks(executor, date);
  const streak = qualifyingStreaks.find(({ taskId }) =>
    checkIns.some((checkIn) => checkIn.taskId === taskId),
  );

  return {
    challenges: await listChallenges(executor, date),
    rewardPick: await findRewardPick(executor, date),
    isDayOff: await isDayOff(executor, date),
    blocks: await listScheduledBlocks(executor, toSingleDateRange(date)),
    checkIns,
    qualifyingStreaks,
    // A check-in that mends a day adds 2 to streakLength, so the length is read again.
    extendedStreak: streak && {
      ...streak,
      streakLength: await getStreakLength(executor, streak.taskId, date),
    },
  };
}
