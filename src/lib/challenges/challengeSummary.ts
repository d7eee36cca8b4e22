import type { LocalDate } from '@/lib/date/localDate';
import { findRewardPick } from '@/lib/rewards/sql';
import type { SqlExecutor } from '@/services/Database';

import { areChallengesComplete } from './rules';
import { listChallenges } from './sql';

export interface ChallengeSummary {
  completeCount: number;
  /** True when every challenge is complete and no box has been picked. */
  isRewardAvailable: boolean;
}

export async function getChallengeSummary(
  executor: SqlExecutor,
  date: LocalDate,
): Promise<ChallengeSummary> {
  const challenges = await listChallenges(executor, date);
  return {
    completeCount: challenges.filter((challenge) => challenge.complete).length,
    isRewardAvailable: areChallengesComplete(challenges) && !(await findRewardPick(executor, date)),
  };
}
