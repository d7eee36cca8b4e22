import isMatch from 'lodash/isMatch';

import { type LocalDate, toLocalDate } from '@/lib/date/localDate';
import { AppError } from '@/lib/errors/AppError';
import { type BlockInput, getRecurrenceRule, listInvalidFields } from '@/lib/schedule/blockInput';
import { setTemplateFields } from '@/lib/schedule/sql';
import type { BlockFields, ScheduledBlock } from '@/lib/schedule/types';
import type { Services } from '@/services';
import type { SqlExecutor } from '@/services/Database';

import { commitOccurrences, commitScheduleChange } from '../common/commitScheduleChange';
import { assertDateIsEditable, assertNotDayOff, assertNotDone } from '../common/scheduleGuards';
import { planSeriesChange } from './planSeriesChange';
import { saveTask } from './saveTask';

export interface BlockWrite {
  didCompleteChallenges: boolean;
  /** The dates on which the series was cancelled because it overlaps a single block. */
  skippedDates: LocalDate[];
}

/** Validates `input` and saves its task. */
async function resolveBlockFields(
  executor: SqlExecutor,
  services: Services,
  input: BlockInput,
): Promise<BlockFields> {
  const invalidFields = listInvalidFields(input);
  if (invalidFields.length > 0) {
    throw new AppError({ code: 'invalid_block' }, `invalid fields: ${invalidFields.join(', ')}`);
  }
  const task = await saveTask(executor, services, input);
  const { kind, startMin, endMin } = input;
  return { taskId: task.id, kind, startMin, endMin, blockApps: kind === 'task' && input.blockApps };
}

/** Applies `input` to `block` alone. */
export async function writeOccurrence(
  executor: SqlExecutor,
  services: Services,
  input: BlockInput,
  block: ScheduledBlock,
): Promise<BlockWrite> {
  const fields = await resolveBlockFields(executor, services, input);
  const { blockApps, ...taskAndTimes } = fields;
  if (!isMatch(block, taskAndTimes)) assertNotDone(block);
  // `listTasks` and `deleteTaskIfUnused` also read the template's taskId and kind.
  if (!block.isRecurring) await setTemplateFields(executor, block.templateId, fields);

  const occurrence = {
    ...block,
    ...fields,
    overridden: block.overridden || !isMatch(block, fields),
  };
  const change = await commitOccurrences(executor, services.clock.getNow(), [occurrence]);
  return { didCompleteChallenges: change.didCompleteChallenges, skippedDates: [] };
}

/** Applies `input` from its date on to the series `seriesId`, or to a new series. */
export async function writeSeries(
  executor: SqlExecutor,
  services: Services,
  input: BlockInput,
  { seriesId, isSecondHalf }: { seriesId?: string; isSecondHalf: boolean },
): Promise<BlockWrite> {
  const now = services.clock.getNow();
  assertDateIsEditable(input.date, now);
  if (!seriesId && input.recurrence === 'none') await assertNotDayOff(executor, input.date);

  const fields = await resolveBlockFields(executor, services, input);
  const id = services.random.createUuid();
  const template = { id, seriesId: seriesId ?? id, ...fields, ...getRecurrenceRule(input) };
  const { change, skippedDates } = await planSeriesChange(executor, template, {
    today: toLocalDate(now),
    isSecondHalf,
  });
  const { didCompleteChallenges } = await commitScheduleChange(executor, now, change);
  return { didCompleteChallenges, skippedDates };
}
