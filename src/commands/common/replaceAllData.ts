import { getMetadata, setMetadata } from '@/database/metadata';
import { getTopLevelDirectory } from '@/lib/backup/photoDirectories';
import { deleteAllRows } from '@/lib/backup/sql';
import { getPhotoDirectory } from '@/lib/checkIns/photoFiles';
import type { Settings } from '@/lib/settings';
import type { Services } from '@/services';
import type { SqlExecutor, SqlOperation } from '@/services/Database';
import { TEMPORARY_FILE_KINDS } from '@/services/FileStore';

import { deleteAllMarkedFiles, markFilesForDeletion } from './pendingFileDeletions';
import { runCleanup } from './runCleanup';

/** The state outside SQLite that changes together with the rows. */
export interface DataReplacement {
  photoDirectory: string;
  settings: Settings;
}

/** Returns the Settings of a committed replacement until the store has persisted them. */
export async function getPendingSettings(executor: SqlExecutor): Promise<Settings | null> {
  const json = await getMetadata(executor, 'pendingSettings');
  return json === null ? null : (JSON.parse(json) as Settings);
}

/** Erases what remains of replaced data in temporary files, free pages and the write-ahead log. */
export function purgeReplacedData(services: Services): Promise<void> {
  const { database, fileStore } = services;
  return runCleanup(services, 'purgeReplacedData', () =>
    database.runExclusive(async (executor) => {
      if ((await getMetadata(executor, 'pendingPurge')) === null) return;
      await fileStore.clearTemporaryFiles(TEMPORARY_FILE_KINDS);
      await executor.runScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
      await setMetadata(executor, 'pendingPurge', null);
    }),
  );
}

/**
 * Replaces every row, photo and setting. One transaction decides the outcome: it also records the
 * remaining steps, so the next launch completes them if this process does not. Rejects only when
 * nothing has changed.
 */
export async function replaceAllData(
  services: Services,
  { photoDirectory, settings }: DataReplacement,
  insertData?: SqlOperation<void>,
): Promise<void> {
  await services.database.runTransaction(async (executor) => {
    await markFilesForDeletion(executor, [getTopLevelDirectory(await getPhotoDirectory(executor))]);
    await deleteAllRows(executor);
    await insertData?.(executor);
    await setMetadata(executor, 'photoDirectory', photoDirectory);
    await setMetadata(executor, 'pendingSettings', JSON.stringify(settings));
    await setMetadata(executor, 'pendingPurge', 'true');
  });
  await runCleanup(services, 'deleteReplacedFiles', () => deleteAllMarkedFiles(services));
  await purgeReplacedData(services);
}
