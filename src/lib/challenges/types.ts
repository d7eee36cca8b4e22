import type { LocalDate } from '@/lib/date/localDate';
import type { TaskStreak } from '@/lib/streaks/types';

export type ChallengeType = 'fill_day' | 'early_task' | 'keep_streak' | 'check_in_count';

export interface DailyChallenge {
  id: string;
  date: LocalDate;
  type: ChallengeType;
  /** Minutes for `fill_day`; a number of check-ins for the other types. */
  target: number;
  /** For `early_task`, the exclusive upper limit of the block's `endMin`. */
  cutoffMin: number | null;
  progress: number;
  complete: boolean;
}

/** The facts about one date that challenge progress is computed from. */
export interface DayActivity {
  plannedMinutes: number;
  checkIns: {
    taskId: string;
    taskName: string;
    endMin: number;
    /** The task's streak through its previous scheduled day. */
    previousStreakLength: number;
  }[];
}

/** A streak that is long enough to count for `keep_streak`. */
export type QualifyingStreak = Pick<TaskStreak, 'taskId' | 'taskName' | 'streakLength'>;
