import type { DataSummary } from '@/lib/backup/dataSummary';
import { getTopLevelDirectory } from '@/lib/backup/photoDirectories';
import type { Services } from '@/services';

import { deleteMarkedFiles, listMarkedFiles } from '../common/pendingFileDeletions';
import { runCleanup } from '../common/runCleanup';

/** Both directories are marked for deletion until the import commits. */
export interface StagingDirectories {
  extractionDirectory: string;
  /** Becomes the app's photo directory. */
  photoDirectory: string;
}

/** A backup that is extracted and valid, and awaits the user's confirmation. */
export interface StagedImport extends StagingDirectories {
  jsonPath: string;
  exportedAt: string;
  backupSummary: DataSummary;
  storedSummary: DataSummary;
  /** The number of check-ins whose photo is not in the archive. */
  missingPhotoCount: number;
  /** The number of stored check-ins that are not in the backup. */
  lostCheckInCount: number;
}

export function listStagingPaths(directories: StagingDirectories): string[] {
  return [directories.extractionDirectory, getTopLevelDirectory(directories.photoDirectory)];
}

/** Deletes the staged files. After a commit the photos are no longer marked, so they stay. */
export async function discardImport(
  services: Services,
  directories: StagingDirectories,
): Promise<null> {
  await runCleanup(services, 'discardImport', async () => {
    const markedPaths = await services.database.runExclusive(listMarkedFiles);
    const paths = listStagingPaths(directories).filter((path) => markedPaths.includes(path));
    await deleteMarkedFiles(services, paths);
  });
  return null;
}
