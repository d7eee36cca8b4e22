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
import { setGoalPinned } from '@/commands/setGoalPinned';
import { shiftRemainingOccurrences } from '@/commands/shiftRemainingOccurrences';
import { addDays, toLocalDate } from '@/lib/date/localDate';
import { MINUTES_PER_DAY } from '@/lib/date/localTime';
import { AppError } from '@/lib/errors/AppError';
import type { BlockInput } from '@/lib/schedule/blockInput';
import type { ScheduledBlock } from '@/lib/schedule/types';

import type { TestServices } from './createTestServices';
import { checkInAtStart, createPhoto, listBlocks, setClockTime } from './scheduleHelpers';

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
  pin: 1,
};
type OperationType = keyof typeof TYPE_WEIGHTS;

/** Offsets from today on both sides of the 14-day horizon. */
const dayOffsetArbitrary = fc.constantFrom(0, 0, 1, 1, 2, 2, 3, -1, 14, 15, 20);

const blockFieldsArbitrary = fc.record({
  kind: fc.constantFrom('task', 'task', 'task', 'break'),
  startMin: fc.constantFrom(0, 360, 420, 540, 585, 600, 840, 1260, 1380),
  recurrence: fc.constantFrom('none', 'daily', 'daily', 'weekdays', 'custom'),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  blockApps: fc.boolean(),
});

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
  isLastEndFixed: fc.boolean(),
  clockDeltaMinutes: fc.constantFrom(45, 200, 700, 1440, 2880, 25_000, -90, -3000),
  fields: blockFieldsArbitrary,
  durationMinutes: fc.constantFrom(45, 60, 60, 120, 480),
  reflection: fc.string({ unit: 'grapheme', minLength: 1 }),
  photoBytes: fc.option(fc.uint8Array({ minLength: 1 })),
});

type GeneratedValue<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export type ScheduleOperation = GeneratedValue<typeof operationArbitrary> & { taskName: string };

/** Generates sequences of commands and clock changes for `applyScheduleOperation`. */
export function createOperationsArbitrary(
  taskNames: string[],
  lengthLimits: fc.ArrayConstraints,
): fc.Arbitrary<ScheduleOperation[]> {
  const namedOperationArbitrary = fc
    .tuple(operationArbitrary, fc.constantFrom(...taskNames))
    .map(([operation, taskName]) => ({ ...operation, taskName }));
  return fc.array(fc.noBias(namedOperationArbitrary), lengthLimits);
}

async function applyBlockOperation(
  services: TestServices,
  { type, scope, reflection, photoBytes }: ScheduleOperation,
  input: BlockInput,
  block: ScheduledBlock,
): Promise<UndoableChange | undefined> {
  const occurrenceId = block.id;
  if (type === 'move') return moveOccurrence(services, { ...input, occurrenceId });
  if (type === 'delete') return deleteBlock(services, { occurrenceId, scope });
  if (type === 'duplicate') return duplicateOccurrence(services, occurrenceId);
  if (type === 'deleteTask') await deleteTask(services, block.taskId);
  if (type === 'pin') await setGoalPinned(services, { taskId: block.taskId, isGoal: true });
  if (type === 'edit')
    await saveBlock(services, { ...SAVE_FLAGS, input, target: { occurrenceId, scope } });
  if (type === 'checkIn') {
    const photo = photoBytes && createPhoto(services, photoBytes);
    await checkInAtStart(services, block.taskName, block.date, { reflection, photo });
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
  const { fields, taskName, durationMinutes } = operation;
  const endMin = (fields.startMin + durationMinutes) % MINUTES_PER_DAY || MINUTES_PER_DAY;
  const input = { ...fields, taskName, color: null, date, endDate, endMin };

  switch (operation.type) {
    case 'create':
      await saveBlock(services, { ...SAVE_FLAGS, input });
      return undefined;
    case 'setClock':
      await setClockTime(services, addMinutes(now, operation.clockDeltaMinutes).toISOString());
      return undefined;
    case 'shift':
      return shiftRemainingOccurrences(services, {
        shiftMinutes: 30,
        isLastEndFixed: operation.isLastEndFixed,
      });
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
