import type { LocalDate } from '@/lib/date/localDate';
import type { TimeRange } from '@/lib/date/localTime';
import type { BlockingInterval } from '@/services/Blocker';

/** An occurrence with `blockApps`. */
export interface BlockingOccurrence extends TimeRange {
  date: LocalDate;
  taskName: string;
}

/** The arguments of `Blocker.setSchedule`. */
export interface BlockerSchedule {
  tokens: string[];
  intervals: BlockingInterval[];
}

export type BlockerStatus =
  | {
      state:
        'unsupported' | 'permission_missing' | 'disabled' | 'no_apps' | 'no_intervals' | 'failed';
    }
  | { state: 'scheduled'; date: LocalDate; startMin: number }
  | { state: 'locked'; unlockTimeText: string };
