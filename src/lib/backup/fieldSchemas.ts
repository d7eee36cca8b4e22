import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { isValidReflection } from '@/lib/checkIns/reflection';
import { isValidDate } from '@/lib/date/localDate';
import { MINUTES_PER_DAY } from '@/lib/date/localTime';
import { findItemDef } from '@/lib/rewards/catalogue';
import { SLOT_MINUTES } from '@/lib/schedule/blockInput';
import { isValidTaskName } from '@/lib/tasks/names';
import { cleanText } from '@/lib/text';

interface IntegerLimits {
  min: number;
  max?: number;
  step?: number;
}

export function createIntegerSchema(limits: IntegerLimits): v.GenericSchema<number> {
  const { min, max = 2 ** 31 - 1, step = 1 } = limits;
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max), v.multipleOf(step));
}

/** Accepts any offset, and converts to UTC because stored timestamps are compared as text. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform((text) => parseISO(text)),
  v.date(),
  v.transform((dateTime) => dateTime.toISOString()),
  v.check((timestamp) => isValidDate(timestamp.slice(0, 10))),
);

export const dateSchema = v.pipe(v.string(), v.check(isValidDate));

export const minuteSchema = createIntegerSchema({
  min: 0,
  max: MINUTES_PER_DAY,
  step: SLOT_MINUTES,
});

/** Ids become route segments. */
export const idSchema = v.pipe(v.string(), v.regex(/^[a-z\d][\w-]{0,99}$/i));

/** A plain file name, which cannot resolve outside the photo directory. */
export const photoPathSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,100}\.jpg$/));

export const colorSchema = v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i));

export const taskNameSchema = v.pipe(v.string(), v.transform(cleanText), v.check(isValidTaskName));

export const reflectionSchema = v.pipe(
  v.string(),
  v.transform(cleanText),
  v.check(isValidReflection),
);

export const itemIdSchema = v.pipe(
  v.string(),
  v.check((itemId) => findItemDef(itemId) !== undefined),
);
