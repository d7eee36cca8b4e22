import type { LocalDate } from '@/lib/date/localDate';

export interface CheckIn {
  id: string;
  occurrenceId: string;
  taskId: string;
  /** The occurrence's date, also for a check-in saved after midnight. */
  date: LocalDate;
  startMin: number;
  minutes: number;
  /** Relative to the photo directory; null for a text-only check-in. */
  photoPath: string | null;
  reflection: string;
  /** `toCaseFoldedKey(reflection)`, for search. */
  reflectionKey: string;
  createdAt: string;
}

export interface CheckInWithTask extends CheckIn {
  taskName: string;
  color: string;
}
