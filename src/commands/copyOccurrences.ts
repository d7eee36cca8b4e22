import uniq from 'lodash/uniq';

import { type LocalDate, toSingleDateRange } from '@/lib/date/localDate';
import { listOccurrences } from '@/lib/schedule/occurrences';
import { findOverlaps } from '@/lib/schedule/overlap';
import { listScheduledBlocks } from '@/lib/schedule/scheduledBlocks';
import { createSingleBlock, type SingleBlock, toInsertion } from '@/lib/schedule/singleBlocks';
import { isDayOff } from '@/lib/schedule/sql';
import type { Services } from '@/services';

import { commitScheduleChange } from './common/commitScheduleChange';
import { runUndoableChange, type UndoableChange } from './common/runUndoableChange';
import { assertDateIsEditable } from './common/scheduleGuards';

export interface CopyOccurrencesRequest {
  sourceDate: LocalDate;
  targetDates: LocalDate[];
}

export interface CopyOccurrencesResult extends UndoableChange {
  copiedCount: number;
  /** Copies that would overlap a block or fall on a day off. */
  skippedCount: number;
}

/** Copies the blocks of `sourceDate` to each of `targetDates` as single blocks. */
export function copyOccurrences(
  services: Services,
  request: CopyOccurrencesRequest,
): Promise<CopyOccurrencesResult> {
  return runUndoableChange(services, async (executor, now) => {
    const sourceBlocks = await listScheduledBlocks(executor, toSingleDateRange(request.sourceDate));
    const targetDates = uniq(request.targetDates);
    const copies: SingleBlock[] = [];

    for (const date of targetDates) {
      assertDateIsEditable(date, now);
      if (await isDayOff(executor, date)) continue;
      const occurrences = await listOccurrences(executor, toSingleDateRange(date));
      for (const block of sourceBlocks) {
        const copy = createSingleBlock(services.random.createUuid(), block, date);
        if (findOverlaps([copy.occurrence], occurrences).length === 0) copies.push(copy);
      }
    }

    return {
      ...(await commitScheduleChange(executor, now, toInsertion(copies))),
      copiedCount: copies.length,
      skippedCount: sourceBlocks.length * targetDates.length - copies.length,
    };
  });
}
