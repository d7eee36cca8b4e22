import type { LocalDate } from '@/lib/date/localDate';
import type { BlockOccurrence } from '@/lib/schedule/types';
import type { StreakState, TaskStreak } from '@/lib/streaks/types';

export interface Goal extends TaskStreak {
  /** The task's earliest open or planned occurrence. */
  nextOccurrence: BlockOccurrence | null;
  /** The latest missed occurrence of yesterday or today. Its check-in window can still be open. */
  lastMissedOccurrence: BlockOccurrence | null;
}

/** Figures over a task's whole history. */
export interface GoalTotals {
  checkInCount: number;
  totalMinutes: number;
  mendedDayCount: number;
}

export interface HeatmapDay {
  date: LocalDate;
  state: StreakState;
  minutes: number;
}

export interface GoalDetail extends Goal, GoalTotals {
  bestStreakLength: number;
  heatmapDays: HeatmapDay[];
}
