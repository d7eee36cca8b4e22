import { toCaseFoldedKey } from '@/lib/text';

/** The text length that two lines of a journal row hold on a narrow phone. */
const VISIBLE_LENGTH = 36;
const WHITESPACE_PATTERN = /\s+/;

/**
 * Returns `reflection` from one word before the first match of `searchText` when a row would
 * truncate that match, and unchanged otherwise.
 */
export function getSearchExcerpt(reflection: string, searchText: string): string {
  const searchKey = toCaseFoldedKey(searchText);
  const reflectionKey = toCaseFoldedKey(reflection);
  const matchIndex = reflectionKey.indexOf(searchKey);
  if (matchIndex === -1 || matchIndex + searchKey.length <= VISIBLE_LENGTH) return reflection;

  // Case folding can change the length of a word, so the match is located by its word index.
  const matchWordIndex = reflectionKey.slice(0, matchIndex).split(WHITESPACE_PATTERN).length - 1;
  if (matchWordIndex <= 1) return reflection;
  const words = reflection.split(WHITESPACE_PATTERN).slice(matchWordIndex - 1);
  return `…${words.join(' ')}`;
}
