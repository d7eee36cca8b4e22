import { getMetadata, setMetadata } from '@/database/metadata';
import { getArchiveLayout, getArchiveName, JSON_FILE_NAME } from '@/lib/backup/archiveLayout';
import { serializeBackup } from '@/lib/backup/backupJson';
import { assertFreeSpace } from '@/lib/backup/limits';
import { getParentDirectory } from '@/lib/backup/photoDirectories';
import { readBackupTables } from '@/lib/backup/sql';
import { getPhotoDirectory } from '@/lib/checkIns/photoFiles';
import { toLocalDate } from '@/lib/date/localDate';
import type { Settings } from '@/lib/settings';
import type { Services } from '@/services';
import type { ProgressListener } from '@/services/Archiver';

import { runCleanup } from './common/runCleanup';

export interface ExportRequest {
  onProgress: ProgressListener;
}

async function createJson(
  { database }: Services,
  settings: Settings,
  now: Date,
): Promise<Uint8Array> {
  const backup = await database.runExclusive(async (executor) => ({
    exportedAt: now.toISOString(),
    generatedThroughDate: await getMetadata(executor, 'generatedThroughDate'),
    settings,
    tables: await readBackupTables(executor),
  }));
  return serializeBackup(backup);
}

/** Returns the URI of an archive that has passed the checks of an import. */
async function createArchive(
  services: Services,
  settings: Settings,
  now: Date,
  onProgress: ProgressListener,
): Promise<string> {
  const { archiver, database, fileStore } = services;
  const bytes = await createJson(services, settings, now);
  const directory = getParentDirectory(await database.runExclusive(getPhotoDirectory));
  const photos = await fileStore.getDirectoryInfo(directory);
  // The JSON is on disk twice: as the archiver's input and inside the archive.
  assertFreeSpace(photos.byteCount + 2 * bytes.length, fileStore.getAvailableByteCount());

  const archiveName = getArchiveName(toLocalDate(now));
  const file = { name: JSON_FILE_NAME, bytes };
  const archiveUri = await archiver.createArchive({ archiveName, file, directory, onProgress });
  getArchiveLayout(await archiver.listEntries(archiveUri));
  return archiveUri;
}

/** Writes all data to a zip file and opens the share sheet for it. */
export async function exportBackup(
  services: Services,
  { onProgress }: ExportRequest,
  settings: Settings,
): Promise<null> {
  const { clock, database, fileStore, shareSheet } = services;
  const now = clock.getNow();
  let canDeleteFile = true;

  function clearArchive(): Promise<void> {
    return fileStore.clearTemporaryFiles(['exportedArchive']);
  }

  // Android's zip library would add to an earlier archive of the same name.
  await clearArchive();
  try {
    const archiveUri = await createArchive(services, settings, now, onProgress);
    // Recorded first, because Android can kill this process while the receiving app is open.
    await database.runExclusive((executor) =>
      setMetadata(executor, 'lastShareAt', now.toISOString()),
    );
    ({ canDeleteFile } = await shareSheet.shareArchive(archiveUri));
  } finally {
    if (canDeleteFile) await runCleanup(services, 'clearArchive', clearArchive);
  }
  await database.runExclusive((executor) =>
    setMetadata(executor, 'lastExportAt', now.toISOString()),
  );
  return null;
}
