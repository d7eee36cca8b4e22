import { cleanText, countCodePoints, toCaseFoldedKey } from '@/lib/text';

import type { Task } from './types';

export const TASK_NAME_MAX_LENGTH = 40;
export const DEFAULT_BREAK_NAME = 'Break';

export function isValidTaskName(name: string): boolean {
  const length = countCodePoints(cleanText(name));
  return length >= 1 && length <= TASK_NAME_MAX_LENGTH;
}

/** Returns the tasks whose name contains `searchText`, ignoring case, in their given order. */
export function filterTasksByName<Entry extends Task>(
  tasks: readonly Entry[],
  searchText: string,
): Entry[] {
  const searchKey = toCaseFoldedKey(searchText);
  return tasks.filter((task) => task.nameKey.includes(searchKey));
}
