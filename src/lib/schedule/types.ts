import type { LocalDate } from '@/lib/date/localDate';
import type { TimeRange } from '@/lib/date/localTime';

export type BlockKind = 'task' | 'break';
export type Recurrence = 'none' | 'daily' | 'weekdays' | 'custom';
export type OccurrenceStatus = 'planned' | 'open' | 'done' | 'missed';

/** "This day only" or "this and future". */
export type EditScope = 'occurrence' | 'future';

/** The fields that an occurrence copies from its template and that a one-day edit can change. */
export interface BlockFields extends TimeRange {
  taskId: string;
  kind: BlockKind;
  blockApps: boolean;
}

export interface RecurrenceRule {
  recurrence: Recurrence;
  /** Used when `recurrence` is `custom`. 0 is Sunday. */
  weekdays: number[];
  startDate: LocalDate;
  /** Inclusive. */
  endDate: LocalDate | null;
}

/** The templates of one `seriesId` cover disjoint date ranges. */
export interface BlockTemplate extends BlockFields, RecurrenceRule {
  id: string;
  seriesId: string;
}

export interface BlockOccurrence extends BlockFields {
  /** See `toOccurrenceId`. */
  id: string;
  templateId: string;
  date: LocalDate;
  overridden: boolean;
  cancelled: boolean;
  /** Implies `cancelled`. The occurrence keeps its time slot, so restoring the day cannot overlap. */
  cancelledByDayOff: boolean;
  /**
   * Implies `cancelled`. Marks the second half of an overnight block that starts on a day off. Its
   * own date can still be planned, so it does not keep its time slot.
   */
  cancelledWithFirstHalf: boolean;
  /** Always `planned` for a break. A cancelled occurrence is `done` or `planned`. */
  status: OccurrenceStatus;
}

/** An occurrence that is not cancelled, with the related data that screens display. */
export interface ScheduledBlock extends BlockOccurrence {
  taskName: string;
  color: string;
  isRecurring: boolean;
  checkInId: string | null;
  photoPath: string | null;
}

export interface ScheduleRows {
  templates: BlockTemplate[];
  occurrences: BlockOccurrence[];
  dayOffDates: LocalDate[];
}

/**
 * Replaces the stored rows `before` with `after`: a row only in `before` is deleted, and a row
 * only in `after` is inserted. Exchanging the two reverses the change.
 */
export interface ScheduleChange {
  before: Partial<ScheduleRows>;
  after: Partial<ScheduleRows>;
}
