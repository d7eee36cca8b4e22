import type { ClockFormat } from '@/lib/date/format';
import type { WeekStart } from '@/lib/date/localDate';

export interface Settings {
  onboarded: boolean;
  appearance: 'system' | 'light' | 'dark';
  weekStart: WeekStart;
  clockFormat: ClockFormat;
  reminderLeadMin: 0 | 5 | 10;
  blockerEnabled: boolean;
  blockedAppTokens: string[];
  fillDayTargetHours: number;
  earlyCutoffMin: number;
}

export const FILL_DAY_TARGET_HOURS_LIMITS = { min: 2, max: 12, step: 1 };
export const EARLY_CUTOFF_MIN_LIMITS = { min: 60, max: 1410, step: 30 };

export const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  appearance: 'system',
  weekStart: 1,
  clockFormat: '24h',
  reminderLeadMin: 0,
  blockerEnabled: false,
  blockedAppTokens: [],
  fillDayTargetHours: 8,
  earlyCutoffMin: 480,
};
