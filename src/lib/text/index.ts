import memoize from 'lodash/memoize';

// Hermes builds a native formatter on each call of toLocaleString, so formatters are kept.
const getNumberFormat = memoize(
  (maximumFractionDigits: number) => new Intl.NumberFormat('en-GB', { maximumFractionDigits }),
);

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims `text` and removes NUL characters, at which SQLite's text functions stop. */
export function cleanText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/**
 * Returns a key that is equal for texts that differ only in case or Unicode normalization form.
 * The pass through upper case folds "ß" to "ss". toLowerCase chooses the final sigma by position and
 * turns "İ" into "i" with a combining dot, so those two are folded explicitly.
 */
export function toCaseFoldedKey(text: string): string {
  const lowerCaseText = cleanText(text).normalize('NFKC').toLowerCase();
  const foldedText = lowerCaseText.toUpperCase().toLowerCase();
  return foldedText.replaceAll('ς', 'σ').replaceAll('i\u0307', 'i').normalize('NFKC');
}

/** Returns "1,200", or "1.25" when `maxFractionDigits` is 2. */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  return getNumberFormat(maxFractionDigits).format(value);
}

/** Returns "1 day" or "1,200 days". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
