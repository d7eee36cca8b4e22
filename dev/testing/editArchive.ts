import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { JSON_FILE_NAME } from '@/lib/backup/archiveLayout';
import type { Backup } from '@/lib/backup/backupJson';

/** Keyed by entry path. */
type ArchiveFiles = Record<string, Uint8Array>;

export function editArchiveFiles(
  archive: Uint8Array,
  editFiles: (files: ArchiveFiles) => ArchiveFiles,
): Uint8Array {
  return zipSync(editFiles(unzipSync(archive)));
}

export function readBackupJson(archive: Uint8Array): Backup {
  return JSON.parse(strFromU8(unzipSync(archive)[JSON_FILE_NAME] ?? new Uint8Array())) as Backup;
}

export function replaceBackupJson(archive: Uint8Array, contents: string | Uint8Array): Uint8Array {
  const bytes = typeof contents === 'string' ? strToU8(contents) : contents;
  return editArchiveFiles(archive, (files) => ({ ...files, [JSON_FILE_NAME]: bytes }));
}

export function editBackupJson(
  archive: Uint8Array,
  mutateBackup: (backup: Backup) => void,
): Uint8Array {
  const backup = readBackupJson(archive);
  mutateBackup(backup);
  return replaceBackupJson(archive, JSON.stringify(backup));
}

/** Removes both sizes of the first check-in photo. */
export function removeFirstPhoto(archive: Uint8Array): Uint8Array {
  const [photoPath] = readBackupJson(archive).tables.CheckIn.flatMap((row) => row.photoPath ?? []);
  return editArchiveFiles(archive, (files) =>
    Object.fromEntries(Object.entries(files).filter(([path]) => !path.endsWith(`/${photoPath}`))),
  );
}
