import type { LocalDate } from '@/lib/date/localDate';
import { MINUTES_PER_HOUR } from '@/lib/date/localTime';
import type { Settings } from '@/lib/settings';

import type { DailyChallenge, DayActivity } from './types';

export const DAILY_CHALLENGE_COUNT = 3;
export const KEEP_STREAK_MIN_LENGTH = 2;
const CHECK_IN_COUNT_TARGET = 3;

type ChallengeDefinition = Pick<DailyChallenge, 'type' | 'target' | 'cutoffMin'>;

export function createDailyChallenges(
  date: LocalDate,
  settings: Settings,
  hasQualifyingStreak: boolean,
): DailyChallenge[] {
  const definitions: ChallengeDefinition[] = [
    { type: 'fill_day', target: settings.fillDayTargetHours * MINUTES_PER_HOUR, cutoffMin: null },
    { type: 'early_task', target: 1, cutoffMin: settings.earlyCutoffMin },
    hasQualifyingStreak
      ? { type: 'keep_streak', target: 1, cutoffMin: null }
      : { type: 'check_in_count', target: CHECK_IN_COUNT_TARGET, cutoffMin: null },
  ];
  return definitions.map((definition, index) => ({
    id: `${date}_${index}`,
    date,
    ...definition,
    progress: 0,
    complete: false,
  }));
}

function measureProgress(challenge: DailyChallenge, activity: DayActivity): number {
  const { checkIns } = activity;
  switch (challenge.type) {
    case 'fill_day':
      return activity.plannedMinutes;
    case 'early_task':
      return checkIns.filter(({ endMin }) => endMin < (challenge.cutoffMin ?? 0)).length;
    case 'keep_streak':
      return checkIns.filter((checkIn) => checkIn.previousStreakLength >= KEEP_STREAK_MIN_LENGTH)
        .length;
    case 'check_in_count':
      return checkIns.length;
  }
}

export function applyActivity(challenge: DailyChallenge, activity: DayActivity): DailyChallenge {
  const progress = Math.min(measureProgress(challenge, activity), challenge.target);
  return { ...challenge, progress, complete: progress === challenge.target };
}

export function areChallengesComplete(challenges: readonly DailyChallenge[]): boolean {
  return challenges.length > 0 && challenges.every((challenge) => challenge.complete);
}
