import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';

import { cancelDateRange } from '@/commands/cancelDateRange';
import type { UndoableChange } from '@/commands/common/runUndoableChange';
import { copyOccurrences } from '@/commands/copyOccurrences';
import { deleteBlock } from '@/commands/deleteBlock';
import { deleteTask } from '@/commands/deleteTask';
import { duplicateOccurrence } from '@/commands/duplicateOccurrence';
import { moveOccurrence } from '@/commands/moveOccurrence';
import { restoreDateRange } from '@/commands/restoreDateRange';
import { saveBlock } from '@/commands/saveBlock';
import { shiftRemainingOccurrences } from '@/commands/shiftRemainingOccurrences';
import { addDays, toLocalDate } from '@/lib/date/localDate';
import { AppError } from '@/lib/errors/AppError';
import type { BlockInput } from '@/lib/schedule/blockInput';
import type { ScheduledBlock } from '@/lib/schedule/types';

import type { TestServices } from './createTestServices';
import { checkInAtStart, listBlocks, setClockTime } from './scheduleHelpers';

const SAVE_FLAGS = { skipOverlappingDates: true, splitOvernight: true };

const TYPE_WEIGHTS = {
  create: 5,
  setClock: 5,
  checkIn: 8,
  edit: 4,
  move: 2,
  delete: 2,
  duplicate: 1,
  shift: 1,
  copy: 1,
  cancelRange: 1,
  restoreRange: 1,
  deleteTask: 1,
};
type OperationType = keyof typeof TYPE_WEIGHTS;

/** Offsets from today on both sides of the 14-day horizon. */
const dayOffsetArbitrary = fc.constantFrom(0, 0, 1, 1, 2, 2, 3, -1, 14, 15, 20);

/** Each operation type reads the fields that it needs. */
const operationArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(TYPE_WEIGHTS).map(([type, weight]) => ({
      arbitrary: fc.constant(type as OperationType),
      weight,
    })),
  ),
  dayOffset: dayOffsetArbitrary,
  dayCount: fc.option(fc.constantFrom(0, 1, 3, 18), { freq: 2 }),
  blockIndex: fc.nat(3),
  scope: fc.constantFrom('occurrence', 'future'),
  clockDeltaMinutes: fc.constantFrom(45, 200, 700, 1440, 2880, 25_000, -90, -3000),
  fields: fc.record({
    taskName: fc.constantFrom('Read', 'Run', 'Бег/10 км'),
    kind: fc.constantFrom('task', 'task', 'task', 'break'),
    recurrence: fc.constantFrom('none', 'daily', 'daily', 'weekdays', 'custom'),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    blockApps: fc.boolean(),
  }),
  startHour: fc.constantFrom(0, 6, 7, 9, 10, 14, 21, 23),
  hourCount: fc.constantFrom(1, 1, 2, 8),
});

export type ScheduleOperation =
  typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export const scheduleOperationsArbitrary = fc.array(fc.noBias(operationArbitrary), {
  minLength: 20,
  maxLength: 35,
});

async function applyBlockOperation(
  services: TestServices,
  { type, scope }: ScheduleOperation,
  input: BlockInput,
  block: ScheduledBlock,
): Promise<UndoableChange | undefined> {
  const occurrenceId = block.id;
  if (type === 'move') return moveOccurrence(services, { ...input, occurrenceId });
  if (type === 'delete') return deleteBlock(services, { occurrenceId, scope });
  if (type === 'duplicate') return duplicateOccurrence(services, occurrenceId);
  if (type === 'deleteTask') await deleteTask(services, block.taskId);
  if (type === 'edit')
    await saveBlock(services, { ...SAVE_FLAGS, input, target: { occurrenceId, scope } });
  if (type === 'checkIn') {
    const uri = services.fileStore.createTemporaryFile(new TextEncoder().encode(occurrenceId));
    await checkInAtStart(services, block.taskName, block.date, {
      photo: { uri, cropToSquare: false },
    });
  }
  return undefined;
}

async function runOperation(
  services: TestServices,
  operation: ScheduleOperation,
): Promise<UndoableChange | undefined> {
  const now = services.clock.getNow();
  const date = addDays(toLocalDate(now), operation.dayOffset);
  const endDate = operation.dayCount === null ? null : addDays(date, operation.dayCount);
  const range = { startDate: date, endDate: endDate ?? date };
  const startMin = operation.startHour * 60;
  const endMin = ((operation.startHour + operation.hourCount) % 24 || 24) * 60;
  const input = { ...operation.fields, color: null, date, endDate, startMin, endMin };

  switch (operation.type) {
    case 'create':
      await saveBlock(services, { ...SAVE_FLAGS, input });
      return undefined;
    case 'setClock':
      await setClockTime(services, addMinutes(now, operation.clockDeltaMinutes).toISOString());
      return undefined;
    case 'shift':
      return shiftRemainingOccurrences(services, 30);
    case 'copy':
      return copyOccurrences(services, {
        sourceDate: toLocalDate(now),
        targetDates: [date, range.endDate],
      });
    case 'cancelRange':
      return cancelDateRange(services, range);
    case 'restoreRange':
      return restoreDateRange(services, range);
    default: {
      const blocks = await listBlocks(services, date);
      const block = blocks[operation.blockIndex % blocks.length];
      return block && applyBlockOperation(services, operation, input, block);
    }
  }
}

/** Runs `operation`, ignoring an expected refusal. Returns its change if it can be undone. */
export async function applyScheduleOperation(
  services: TestServices,
  operation: ScheduleOperation,
): Promise<UndoableChange | undefined> {
  try {
    return await runOperation(services, operation);
  } catch (error) {
    if (error instanceof AppError) return undefined;
    throw error;
  }
}
