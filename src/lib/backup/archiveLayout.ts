import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { DEFAULT_PHOTO_DIRECTORY } from '@/lib/checkIns/photoFiles';
import type { LocalDate } from '@/lib/date/localDate';
import type { ArchiveEntry } from '@/services/Archiver';

import { assertEntryCount, assertJsonSize } from './limits';
import { createBackupError } from './refusals';

export const JSON_FILE_NAME = 'backup.json';
export const PHOTO_DIRECTORY_NAME = DEFAULT_PHOTO_DIRECTORY;

export interface ArchiveLayout {
  jsonEntry: ArchiveEntry;
  /** Null when the archive has no photo directory. */
  photoEntryPath: string | null;
  photoByteCount: number;
}

export function getArchiveName(date: LocalDate): string {
  return `goldseam-backup-${date}.zip`;
}

function getDepth(entry: ArchiveEntry): number {
  return entry.path.split('/').length;
}

/** Returns the shallowest `backup.json`. Zipping an extracted backup again adds a directory. */
function getJsonEntry(entries: readonly ArchiveEntry[]): ArchiveEntry {
  const candidates = entries.filter(({ path }) => `/${path}`.endsWith(`/${JSON_FILE_NAME}`));
  const [first, second] = sortBy(candidates, getDepth);
  if (!first) {
    throw createBackupError({ reason: 'not_a_backup' }, `archive has no ${JSON_FILE_NAME}`);
  }
  if (second && getDepth(second) === getDepth(first)) {
    throw createBackupError(
      { reason: 'multiple_backups' },
      `archive has both ${first.path} and ${second.path}`,
    );
  }
  return first;
}

/** Locates the backup among `entries`. Throws unless there is one, within the limits. */
export function getArchiveLayout(entries: readonly ArchiveEntry[]): ArchiveLayout {
  assertEntryCount(entries.length);
  const jsonEntry = getJsonEntry(entries);
  assertJsonSize(jsonEntry.size);
  if (jsonEntry.isEncrypted) {
    throw createBackupError({ reason: 'encrypted_archive' }, `${jsonEntry.path} is encrypted`);
  }

  const photoEntryPath = jsonEntry.path.slice(0, -JSON_FILE_NAME.length) + PHOTO_DIRECTORY_NAME;
  const photoEntries = entries.filter(({ path }) => path.startsWith(`${photoEntryPath}/`));
  return {
    jsonEntry,
    photoEntryPath: photoEntries.length > 0 ? photoEntryPath : null,
    photoByteCount: sumBy(photoEntries, 'size'),
  };
}
