export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims `text` and removes NUL characters, at which SQLite's text functions stop. */
export function cleanText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/**
 * Returns a key that is equal for texts that differ only in case or Unicode normalization form.
 * The pass through upper case folds "ß" to "ss"; the final sigma is folded explicitly, because
 * toLowerCase chooses it by position.
 */
export function toCaseFoldedKey(text: string): string {
  const lowerCaseText = cleanText(text).normalize('NFKC').toLowerCase();
  return lowerCaseText.toUpperCase().toLowerCase().replaceAll('ς', 'σ').normalize('NFKC');
}

/** Returns "1 day" or "1,200 days". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;
}
