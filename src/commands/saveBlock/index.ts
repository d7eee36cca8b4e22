import isMatch from 'lodash/isMatch';

import { toLocalDate } from '@/lib/date/localDate';
import { AppError } from '@/lib/errors/AppError';
import { type BlockInput, getRecurrenceRule, listInvalidFields } from '@/lib/schedule/blockInput';
import { parseOccurrenceId } from '@/lib/schedule/recurrence';
import { setTemplateTask } from '@/lib/schedule/sql';
import type { BlockFields, EditScope, ScheduledBlock } from '@/lib/schedule/types';
import { deleteTaskIfUnused } from '@/lib/tasks/sql';
import type { Services } from '@/services';
import type { SqlExecutor } from '@/services/Database';

import {
  commitOccurrences,
  commitScheduleChange,
  type CommittedScheduleChange,
} from '../shared/commitScheduleChange';
import {
  assertDateIsEditable,
  assertNotDayOff,
  assertNotDone,
  getEditableBlock,
} from '../shared/scheduleGuards';
import { planSeriesChange } from './planSeriesChange';
import { saveTask } from './saveTask';

export interface SaveBlockRequest {
  input: BlockInput;
  /** The block to change; omitted for a new block. */
  target?: { occurrenceId: string; scope: EditScope };
  /** Cancels a series on the dates where it overlaps single blocks, instead of refusing it. */
  skipOverlappingDates?: boolean;
}

export interface SaveBlockResult {
  didCompleteChallenges: boolean;
}

function assertValidInput(input: BlockInput): void {
  const invalidFields = listInvalidFields(input);
  if (invalidFields.length > 0) {
    throw new AppError({ code: 'invalid_block' }, `invalid fields: ${invalidFields.join(', ')}`);
  }
}

function isOneDayEdit(block: ScheduledBlock, { input, target }: SaveBlockRequest): boolean {
  return block.isRecurring ? target?.scope === 'occurrence' : input.recurrence === 'none';
}

async function overrideOccurrence(
  executor: SqlExecutor,
  now: Date,
  block: ScheduledBlock,
  fields: BlockFields,
): Promise<CommittedScheduleChange> {
  const { blockApps, ...taskAndTimes } = fields;
  if (!isMatch(block, taskAndTimes)) assertNotDone(block);
  if (!block.isRecurring) await setTemplateTask(executor, block.templateId, fields.taskId);
  const overridden = block.overridden || !isMatch(block, fields);
  return commitOccurrences(executor, now, [{ ...block, ...fields, overridden }]);
}

async function writeBlock(
  executor: SqlExecutor,
  services: Services,
  request: SaveBlockRequest,
  block: ScheduledBlock | undefined,
): Promise<CommittedScheduleChange> {
  const { input, skipOverlappingDates = false } = request;
  const now = services.clock.getNow();
  assertValidInput(input);
  assertDateIsEditable(input.date, now);
  if (!block && input.recurrence === 'none') await assertNotDayOff(executor, input.date);

  const task = await saveTask(executor, services, input);
  const { kind, startMin, endMin } = input;
  const blockApps = kind === 'task' && input.blockApps;
  const fields = { taskId: task.id, kind, startMin, endMin, blockApps };
  if (block && isOneDayEdit(block, request)) {
    return overrideOccurrence(executor, now, block, fields);
  }

  const id = services.random.createUuid();
  const seriesId = block ? parseOccurrenceId(block.id).seriesId : id;
  const template = { id, seriesId, ...fields, ...getRecurrenceRule(input) };
  const options = { today: toLocalDate(now), skipOverlappingDates };
  return commitScheduleChange(executor, now, await planSeriesChange(executor, template, options));
}

export function saveBlock(services: Services, request: SaveBlockRequest): Promise<SaveBlockResult> {
  return services.database.runTransaction(async (executor) => {
    const { target } = request;
    const block =
      target && (await getEditableBlock(executor, target.occurrenceId, services.clock.getNow()));
    const input = { ...request.input, date: block?.date ?? request.input.date };

    const change = await writeBlock(executor, services, { ...request, input }, block);
    if (block) await deleteTaskIfUnused(executor, block.taskId);
    return { didCompleteChallenges: change.didCompleteChallenges };
  });
}
