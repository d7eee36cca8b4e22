import type { LocalDate } from '@/lib/date/localDate';
import type { SqlExecutor } from '@/services/Database';

import type { BlockInput } from './blockInput';
import { listEditableParts } from './overnightHalves';
import { parseOccurrenceId } from './recurrence';
import { findScheduledBlock } from './scheduledBlocks';
import { listSeriesTemplates } from './sql';
import type { ScheduledBlock } from './types';

export interface EditedBlock {
  /** The first half, when `input` describes an overnight block. */
  block: ScheduledBlock;
  input: BlockInput;
}

/** Returns a block with the form values that describe it, or null when it does not exist. */
export async function findEditedBlock(
  executor: SqlExecutor,
  occurrenceId: string,
  today: LocalDate,
): Promise<EditedBlock | null> {
  const selectedBlock = await findScheduledBlock(executor, occurrenceId);
  if (!selectedBlock) return null;
  const [block, secondHalf] = await listEditableParts(executor, selectedBlock, today);
  const templates = await listSeriesTemplates(executor, parseOccurrenceId(block.id).seriesId);
  const template = templates.find(({ id }) => id === block.templateId);
  if (!template) return null;

  const { taskName, kind, date, startMin, blockApps } = block;
  const { endMin } = secondHalf ?? block;
  const { recurrence, weekdays } = template;
  // An earlier template ends where the next one starts; only the last has the series' end date.
  const seriesEndDate = block.isRecurring ? (templates.at(-1)?.endDate ?? null) : null;
  // A one-day edit is kept when its series is shortened, so it can follow the series' end.
  const endDate = seriesEndDate !== null && seriesEndDate < date ? date : seriesEndDate;
  return {
    block,
    input: {
      taskName,
      color: null,
      kind,
      date,
      startMin,
      endMin,
      blockApps,
      recurrence,
      weekdays,
      endDate,
    },
  };
}
