import { type LocalDate, toLocalDate } from '@/lib/date/localDate';
import { AppError } from '@/lib/errors/AppError';
import { findScheduledBlock } from '@/lib/schedule/scheduledBlocks';
import { isDayOff } from '@/lib/schedule/sql';
import type { BlockOccurrence, ScheduledBlock } from '@/lib/schedule/types';
import type { SqlExecutor } from '@/services/Database';

export function assertDateIsEditable(date: LocalDate, now: Date): void {
  const today = toLocalDate(now);
  if (date < today) {
    throw new AppError({ code: 'past_date' }, `date (${date}) precedes today (${today})`);
  }
}

export async function assertNotDayOff(executor: SqlExecutor, date: LocalDate): Promise<void> {
  if (await isDayOff(executor, date)) {
    throw new AppError({ code: 'day_off' }, `date (${date}) is a day off`);
  }
}

export function assertNotDone(occurrence: BlockOccurrence): void {
  if (occurrence.status === 'done') {
    throw new AppError({ code: 'block_done' }, `occurrence ${occurrence.id} has status done`);
  }
}

export async function getScheduledBlock(
  executor: SqlExecutor,
  occurrenceId: string,
): Promise<ScheduledBlock> {
  const block = await findScheduledBlock(executor, occurrenceId);
  if (block) return block;
  throw new AppError(
    { code: 'block_not_found' },
    `occurrence ${occurrenceId} does not exist or is cancelled`,
  );
}

export async function getEditableBlock(
  executor: SqlExecutor,
  occurrenceId: string,
  now: Date,
): Promise<ScheduledBlock> {
  const block = await getScheduledBlock(executor, occurrenceId);
  assertDateIsEditable(block.date, now);
  return block;
}
