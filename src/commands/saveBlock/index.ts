import uniq from 'lodash/uniq';

import { toLocalDate } from '@/lib/date/localDate';
import { AppError } from '@/lib/errors/AppError';
import type { BlockInput } from '@/lib/schedule/blockInput';
import { splitAtMidnight } from '@/lib/schedule/overnight';
import { hasFirstHalf, listEditableParts } from '@/lib/schedule/overnightHalves';
import { parseOccurrenceId } from '@/lib/schedule/recurrence';
import type { EditScope, ScheduledBlock } from '@/lib/schedule/types';
import { deleteTaskIfUnused } from '@/lib/tasks/sql';
import type { Services } from '@/services';
import type { SqlExecutor } from '@/services/Database';

import { commitRemoval } from '../common/commitRemoval';
import { getEditableBlock } from '../common/scheduleGuards';
import { type BlockWrite, writeOccurrence, writeSeries } from './writeBlock';

interface EditTarget {
  occurrenceId: string;
  /** Ignored for a block that does not recur. */
  scope: EditScope;
}

export interface SaveBlockRequest {
  input: BlockInput;
  /** The block to change; omitted for a new block. */
  target?: EditTarget;
  /** Cancels a series on the dates where it overlaps single blocks, instead of refusing it. */
  skipOverlappingDates?: boolean;
  /** Saves an `endMin` before `startMin` as two blocks, instead of refusing it. */
  splitOvernight?: boolean;
}

export interface SaveBlockResult {
  didCompleteChallenges: boolean;
}

async function listTargetParts(
  executor: SqlExecutor,
  now: Date,
  target?: EditTarget,
): Promise<ScheduledBlock[]> {
  if (!target) return [];
  const block = await getEditableBlock(executor, target.occurrenceId, now);
  return listEditableParts(executor, block, toLocalDate(now));
}

async function writeBlocks(
  executor: SqlExecutor,
  services: Services,
  { input, target, splitOvernight }: SaveBlockRequest,
): Promise<BlockWrite[]> {
  const now = services.clock.getNow();
  const [block, secondHalf] = await listTargetParts(executor, now, target);
  const isOneDayEdit = block?.isRecurring
    ? target?.scope === 'occurrence'
    : input.recurrence === 'none';
  const scopedInput: BlockInput = {
    ...input,
    date: block?.date ?? input.date,
    recurrence: isOneDayEdit ? 'none' : input.recurrence,
  };
  const [firstInput, secondInput] = splitOvernight ? splitAtMidnight(scopedInput) : [scopedInput];

  function writePart(
    partInput: BlockInput,
    part: ScheduledBlock | undefined,
    { isSecondHalf }: { isSecondHalf: boolean },
  ): Promise<BlockWrite> {
    if (part && isOneDayEdit) return writeOccurrence(executor, services, partInput, part);
    const seriesId = part && parseOccurrenceId(part.id).seriesId;
    return writeSeries(executor, services, partInput, { seriesId, isSecondHalf });
  }

  // The second half changes first, because the first may move into the time that it occupied.
  const writes: BlockWrite[] = [];
  if (secondInput) {
    writes.push(await writePart(secondInput, secondHalf, { isSecondHalf: true }));
  } else if (secondHalf) {
    await commitRemoval(executor, now, [secondHalf], isOneDayEdit ? 'occurrence' : 'future');
  }
  // After midnight, a second half is edited alone.
  const isSecondHalf =
    block !== undefined && firstInput.startMin === 0 && (await hasFirstHalf(executor, block));
  writes.push(await writePart(firstInput, block, { isSecondHalf }));

  if (block) await deleteTaskIfUnused(executor, block.taskId);
  return writes;
}

export function saveBlock(services: Services, request: SaveBlockRequest): Promise<SaveBlockResult> {
  return services.database.runTransaction(async (executor) => {
    const writes = await writeBlocks(executor, services, request);

    // The refusal follows the writes, which it rolls back, so it names the dates of both halves.
    const dates = uniq(writes.flatMap((write) => write.skippedDates)).sort();
    if (dates.length > 0 && !request.skipOverlappingDates) {
      throw new AppError(
        { code: 'series_overlaps_blocks', dates },
        `series overlaps single blocks on ${dates.join(', ')}`,
      );
    }
    return { didCompleteChallenges: writes.some((write) => write.didCompleteChallenges) };
  });
}
