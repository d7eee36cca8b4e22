import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { toLocalDateTime } from '@/lib/date/localTime';

import type { BlockOccurrence, OccurrenceStatus } from './types';

const CHECK_IN_GRACE_MINUTES = 60;

export type CheckInWindowState = 'pending' | 'open' | 'closed';

type DatedTimeRange = Pick<BlockOccurrence, 'date' | 'startMin' | 'endMin'>;

export function hasStarted(occurrence: DatedTimeRange, now: Date): boolean {
  return now >= toLocalDateTime(occurrence.date, occurrence.startMin);
}

export function hasEnded(occurrence: DatedTimeRange, now: Date): boolean {
  return now >= toLocalDateTime(occurrence.date, occurrence.endMin);
}

export function isRunning(occurrence: DatedTimeRange, now: Date): boolean {
  return hasStarted(occurrence, now) && !hasEnded(occurrence, now);
}

export function getOccurrenceStatus(occurrence: BlockOccurrence, now: Date): OccurrenceStatus {
  if (occurrence.status === 'done') return 'done';
  if (occurrence.kind === 'break' || occurrence.cancelled) return 'planned';
  if (hasEnded(occurrence, now)) return 'missed';
  return hasStarted(occurrence, now) ? 'open' : 'planned';
}

/** Returns the start of the last minute in which a check-in is accepted. */
export function getCheckInDeadline(occurrence: DatedTimeRange): Date {
  return addMinutes(toLocalDateTime(occurrence.date, occurrence.endMin), CHECK_IN_GRACE_MINUTES);
}

/** Returns `open` from `startMin` through minute `endMin + CHECK_IN_GRACE_MINUTES`, inclusive. */
export function getCheckInWindowState(occurrence: DatedTimeRange, now: Date): CheckInWindowState {
  if (!hasStarted(occurrence, now)) return 'pending';
  return differenceInMinutes(now, getCheckInDeadline(occurrence)) > 0 ? 'closed' : 'open';
}

export function canCheckIn(occurrence: BlockOccurrence, now: Date): boolean {
  return (
    occurrence.kind === 'task' &&
    occurrence.status !== 'done' &&
    getCheckInWindowState(occurrence, now) === 'open'
  );
}
