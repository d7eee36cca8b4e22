import * as v from 'valibot';

import type { TableName } from '@/database/tables';
import { isValidTimeRange } from '@/lib/schedule/blockInput';
import { occupiesTimeSlot } from '@/lib/schedule/overlap';
import { EARLY_CUTOFF_MIN_LIMITS } from '@/lib/settings';

import {
  colorSchema,
  createIntegerSchema,
  dateSchema,
  idSchema,
  itemIdSchema,
  minuteSchema,
  photoPathSchema,
  reflectionSchema,
  taskNameSchema,
  timestampSchema,
} from './fieldSchemas';

// These schemas cover every CHECK constraint of the database, whose errors cannot name a row.

const kindSchema = v.picklist(['task', 'break']);

const blockFieldsSchema = v.pipe(
  v.object({
    taskId: idSchema,
    kind: kindSchema,
    startMin: minuteSchema,
    endMin: minuteSchema,
    blockApps: v.boolean(),
  }),
  v.forward(
    v.check((row) => isValidTimeRange(row)),
    ['endMin'],
  ),
  v.forward(
    v.check((row) => row.kind === 'task' || !row.blockApps),
    ['blockApps'],
  ),
);

const taskSchema = v.pipe(
  v.object({
    id: idSchema,
    name: taskNameSchema,
    color: colorSchema,
    isGoal: v.boolean(),
    goalPinnedAt: v.nullable(timestampSchema),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema,
    lastUsedKind: kindSchema,
  }),
  v.forward(
    v.check((row) => row.isGoal === (row.goalPinnedAt !== null)),
    ['goalPinnedAt'],
  ),
);

const templateSchema = v.pipe(
  v.intersect([
    blockFieldsSchema,
    v.object({
      id: idSchema,
      seriesId: idSchema,
      recurrence: v.picklist(['none', 'daily', 'weekdays', 'custom']),
      weekdays: v.array(createIntegerSchema({ min: 0, max: 6 })),
      startDate: dateSchema,
      endDate: v.nullable(dateSchema),
    }),
  ]),
  v.forward(
    v.check((row) => row.endDate === null || row.endDate >= row.startDate),
    ['endDate'],
  ),
);

const occurrenceSchema = v.pipe(
  v.intersect([
    blockFieldsSchema,
    v.object({
      id: idSchema,
      templateId: idSchema,
      date: dateSchema,
      overridden: v.boolean(),
      cancelled: v.boolean(),
      cancelledByDayOff: v.boolean(),
      cancelledWithFirstHalf: v.optional(v.boolean(), false),
      status: v.picklist(['planned', 'open', 'done', 'missed']),
    }),
  ]),
  v.forward(
    v.check((row) => row.kind === 'task' || row.status === 'planned'),
    ['status'],
  ),
  v.forward(
    v.check((row) => row.cancelled || !row.cancelledByDayOff),
    ['cancelledByDayOff'],
  ),
  v.forward(
    v.check((row) => !row.cancelledWithFirstHalf || !occupiesTimeSlot(row)),
    ['cancelledWithFirstHalf'],
  ),
);

const checkInSchema = v.object({
  id: idSchema,
  occurrenceId: idSchema,
  taskId: idSchema,
  date: dateSchema,
  startMin: minuteSchema,
  minutes: minuteSchema,
  photoPath: v.nullable(photoPathSchema),
  reflection: reflectionSchema,
  createdAt: timestampSchema,
});

const streakDaySchema = v.object({
  taskId: idSchema,
  date: dateSchema,
  state: v.picklist(['done', 'missed', 'mended']),
});

const challengeSchema = v.pipe(
  v.object({
    id: idSchema,
    date: dateSchema,
    type: v.picklist(['fill_day', 'early_task', 'keep_streak', 'check_in_count']),
    target: createIntegerSchema({ min: 1 }),
    cutoffMin: v.nullable(createIntegerSchema(EARLY_CUTOFF_MIN_LIMITS)),
    progress: createIntegerSchema({ min: 0 }),
    complete: v.boolean(),
  }),
  // An id with another date would collide with the challenges generated on that date.
  v.forward(
    v.check((row) => row.id.startsWith(row.date)),
    ['id'],
  ),
  v.forward(
    v.check((row) => (row.cutoffMin !== null) === (row.type === 'early_task')),
    ['cutoffMin'],
  ),
  v.forward(
    v.check((row) => row.progress <= row.target),
    ['progress'],
  ),
  v.forward(
    v.check((row) => row.complete === (row.progress === row.target)),
    ['complete'],
  ),
);

const ownedItemSchema = v.object({
  itemId: itemIdSchema,
  count: createIntegerSchema({ min: 1 }),
  firstObtainedAt: timestampSchema,
});

const rewardPickSchema = v.object({
  date: dateSchema,
  boxIndex: createIntegerSchema({ min: 0, max: 2 }),
  itemId: itemIdSchema,
  pickedAt: timestampSchema,
});

/** A table that is added to the database fails to compile until it has a schema here. */
export const tablesSchema = v.object({
  Task: v.array(taskSchema),
  BlockTemplate: v.array(templateSchema),
  BlockOccurrence: v.array(occurrenceSchema),
  DayOff: v.array(v.object({ date: dateSchema })),
  CheckIn: v.array(checkInSchema),
  StreakDay: v.array(streakDaySchema),
  DailyChallenge: v.array(challengeSchema),
  OwnedItem: v.array(ownedItemSchema),
  RewardPick: v.array(rewardPickSchema),
} satisfies Record<Exclude<TableName, 'Metadata' | 'PendingFileDeletion'>, unknown>);

export type BackupTables = v.InferOutput<typeof tablesSchema>;
