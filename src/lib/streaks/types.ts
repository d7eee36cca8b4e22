import type { LocalDate } from '@/lib/date/localDate';

export type StreakState = 'done' | 'missed' | 'mended';

/** A scheduled day of a task. A day that can still become done or missed has no row. */
export interface StreakDay {
  taskId: string;
  date: LocalDate;
  state: StreakState;
}

export type TaskDate = Pick<StreakDay, 'taskId' | 'date'>;

/** A task with its current streak. */
export interface TaskStreak {
  taskId: string;
  taskName: string;
  color: string;
  goalPinnedAt: string | null;
  streakLength: number;
  /** The latest streak days, oldest first. */
  recentDays: StreakDay[];
}
