import { createBackupError } from './refusals';

const MAX_JSON_BYTE_COUNT = 128_000_000;
const MAX_ENTRY_COUNT = 500_000;

/** Covers zip headers and partly filled disk blocks. */
const SPACE_OVERHEAD_RATIO = 1.05;

export function assertJsonSize(byteCount: number): void {
  if (byteCount > MAX_JSON_BYTE_COUNT) {
    throw createBackupError(
      { reason: 'json_too_large', limit: MAX_JSON_BYTE_COUNT },
      `JSON byteCount (${byteCount}) exceeds ${MAX_JSON_BYTE_COUNT}`,
    );
  }
}

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw createBackupError(
      { reason: 'too_many_entries', limit: MAX_ENTRY_COUNT },
      `entryCount (${entryCount}) exceeds ${MAX_ENTRY_COUNT}`,
    );
  }
}

export function assertFreeSpace(contentByteCount: number, availableByteCount: number): void {
  const requiredByteCount = Math.ceil(contentByteCount * SPACE_OVERHEAD_RATIO);
  if (requiredByteCount > availableByteCount) {
    throw createBackupError(
      { reason: 'insufficient_space', missingByteCount: requiredByteCount - availableByteCount },
      `requiredByteCount (${requiredByteCount}) exceeds availableByteCount (${availableByteCount})`,
    );
  }
}
