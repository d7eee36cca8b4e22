import type { LocalDate } from '@/lib/date/localDate';
import type { SqlExecutor } from '@/services/Database';

import { areChallengesComplete } from './rules';
import { hasRewardPick, listChallenges } from './sql';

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
    isRewardAvailable: areChallengesComplete(challenges) && !(await hasRewardPick(executor, date)),
  };
}
