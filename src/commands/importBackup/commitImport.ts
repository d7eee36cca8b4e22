import { setMetadata } from '@/database/metadata';
import { parseBackup } from '@/lib/backup/backupJson';
import { getTopLevelDirectory } from '@/lib/backup/photoDirectories';
import { insertBackupTables } from '@/lib/backup/sql';
import { updateStreakDays } from '@/lib/streaks/updateStreakDays';
import type { Services } from '@/services';
import type { ProgressListener } from '@/services/Archiver';

import { unmarkFilesForDeletion } from '../common/pendingFileDeletions';
import { type DataReplacement, replaceAllData } from '../common/replaceAllData';
import { discardImport, type StagedImport } from './stagedImport';

export interface CommitImportRequest {
  stagedImport: StagedImport;
  onProgress: ProgressListener;
}

/** Replaces all data with the staged backup. A failure discards the staged files instead. */
export async function commitImport(
  services: Services,
  { stagedImport, onProgress }: CommitImportRequest,
): Promise<DataReplacement> {
  const { jsonPath, photoDirectory } = stagedImport;
  try {
    // Parsed again, so that no rows are held in memory while the confirmation is open.
    const backup = parseBackup(await services.fileStore.readFile(jsonPath));
    const { tables } = backup;
    const replacement = { photoDirectory, settings: { ...backup.settings, blockedAppTokens: [] } };

    await replaceAllData(services, replacement, async (executor) => {
      await insertBackupTables(executor, tables, onProgress);
      // Streak days are derived from occurrences, and an edited backup can leave them stale.
      await updateStreakDays(executor, [...tables.BlockOccurrence, ...tables.StreakDay]);
      await setMetadata(executor, 'generatedThroughDate', backup.generatedThroughDate);
      await setMetadata(executor, 'lastExportAt', backup.exportedAt);
      await unmarkFilesForDeletion(executor, [getTopLevelDirectory(photoDirectory)]);
    });
    return replacement;
  } catch (error) {
    await discardImport(services, stagedImport);
    throw error;
  }
}
