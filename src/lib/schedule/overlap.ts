import groupBy from 'lodash/groupBy';

import type { TimeRange } from '@/lib/date/localTime';

import type { BlockOccurrence } from './types';

export interface Overlap<Occurrence> {
  candidate: Occurrence;
  existing: Occurrence;
}

/** Ranges that only touch do not overlap. Drag gestures also call this on the UI thread. */
export function doRangesOverlap(first: TimeRange, second: TimeRange): boolean {
  'worklet';
  return first.startMin < second.endMin && second.startMin < first.endMin;
}

export function occupiesTimeSlot(occurrence: BlockOccurrence): boolean {
  return !occurrence.cancelled || occurrence.cancelledByDayOff;
}

/** Returns each pair of a candidate and a different occurrence that share time on one date. */
export function findOverlaps<Occurrence extends BlockOccurrence>(
  candidates: readonly Occurrence[],
  occurrences: readonly Occurrence[],
): Overlap<Occurrence>[] {
  const occurrencesByDate = groupBy(occurrences.filter(occupiesTimeSlot), 'date');
  return candidates
    .filter(occupiesTimeSlot)
    .flatMap((candidate) =>
      (occurrencesByDate[candidate.date] ?? [])
        .filter((existing) => existing.id !== candidate.id && doRangesOverlap(existing, candidate))
        .map((existing) => ({ candidate, existing })),
    );
}
