import { deleteRows, upsertRows } from '@/database/tables';
import type { Services } from '@/services';
import type { SqlExecutor } from '@/services/Database';

import { runCleanup } from './runCleanup';

// The file system has no transactions. A path is recorded while no row references its file, so a
// process killed between a file operation and its commit leaves no orphan after the next launch.

export function markFilesForDeletion(executor: SqlExecutor, paths: string[]): Promise<void> {
  const rows = paths.map((path) => ({ path }));
  return upsertRows(executor, 'PendingFileDeletion', rows);
}

export function unmarkFilesForDeletion(executor: SqlExecutor, paths: string[]): Promise<void> {
  return deleteRows(executor, 'PendingFileDeletion', 'path', paths);
}

export async function listMarkedFiles(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getRows<{ path: string }>('SELECT path FROM PendingFileDeletion');
  return rows.map((row) => row.path);
}

/** Deletes marked files. A failure is logged, and the marks stay for the next launch. */
export function deleteMarkedFiles(services: Services, paths: string[]): Promise<void> {
  return runCleanup(services, 'deleteMarkedFiles', async () => {
    for (const path of paths) await services.fileStore.deleteFile(path);
    await services.database.runExclusive((executor) => unmarkFilesForDeletion(executor, paths));
  });
}

/** Must not run while a check-in is being saved or an import is staged: their files are marked. */
export async function deleteAllMarkedFiles(services: Services): Promise<void> {
  await deleteMarkedFiles(services, await services.database.runExclusive(listMarkedFiles));
}
