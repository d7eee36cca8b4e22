import { useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

import { isValidDate } from '@/lib/date/localDate';

const textSchema = v.fallback(v.string(), '');
const minuteSchema = v.fallback(v.pipe(v.string(), v.transform(Number)), Number.NaN);

/** Any link can open the editor, so a malformed parameter counts as absent. */
const parametersSchema = v.object({
  occurrenceId: textSchema,
  taskName: textSchema,
  date: v.fallback(v.pipe(v.string(), v.check(isValidDate)), ''),
  startMin: minuteSchema,
  endMin: minuteSchema,
});

export type EditorParameters = v.InferOutput<typeof parametersSchema>;

export function useEditorParameters(): EditorParameters {
  return v.parse(parametersSchema, useLocalSearchParams());
}
