import dropWhile from 'lodash/dropWhile';

import { addDays, toLocalDate } from '@/lib/date/localDate';
import { listOccurrences } from '@/lib/schedule/occurrences';
import { toScheduledBlocks } from '@/lib/schedule/scheduledBlocks';
import { hasStarted } from '@/lib/schedule/status';
import type { BlockOccurrence, ScheduledBlock } from '@/lib/schedule/types';
import type { SqlExecutor } from '@/services/Database';

import { findNextTaskDate } from './sql';

/** A full timetable is served by the first range alone, and one weekly task needs all of them. */
const SEARCH_RANGE_DAY_COUNTS = [10, 21, 42, 120, 366];

function isPlannedTask({ kind, status, cancelled }: BlockOccurrence): boolean {
  return kind === 'task' && status === 'planned' && !cancelled;
}

/** Returns the first `limit` planned task blocks that start after `time`, stored or not. */
export async function listUpcomingTaskBlocks(
  executor: SqlExecutor,
  time: Date,
  limit: number,
): Promise<{ blocks: ScheduledBlock[]; hasLaterBlock: boolean }> {
  const occurrences: BlockOccurrence[] = [];
  let startDate = await findNextTaskDate(executor, toLocalDate(time));

  for (const dayCount of SEARCH_RANGE_DAY_COUNTS) {
    if (startDate === null) break;
    const endDate = addDays(startDate, dayCount - 1);
    const planned = (await listOccurrences(executor, { startDate, endDate })).filter(isPlannedTask);
    occurrences.push(...dropWhile(planned, (occurrence) => hasStarted(occurrence, time)));
    if (occurrences.length > limit) break;
    startDate = await findNextTaskDate(executor, addDays(endDate, 1));
  }

  return {
    blocks: await toScheduledBlocks(executor, occurrences.slice(0, limit)),
    hasLaterBlock: startDate !== null,
  };
}
