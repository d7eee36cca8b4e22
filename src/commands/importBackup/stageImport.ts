import { type ArchiveLayout, getArchiveLayout } from '@/lib/backup/archiveLayout';
import { parseBackup } from '@/lib/backup/backupJson';
import {
  countLostCheckIns,
  getBackupSummary,
  getStoredDataSummary,
} from '@/lib/backup/dataSummary';
import { assertFreeSpace } from '@/lib/backup/limits';
import { createPhotoDirectoryPath, getParentDirectory } from '@/lib/backup/photoDirectories';
import { createBackupError } from '@/lib/backup/refusals';
import { getErrorDetail } from '@/lib/errors/AppError';
import type { Services } from '@/services';
import type { ProgressListener } from '@/services/Archiver';
import type { PickedDocument } from '@/services/DocumentPicker';

import { markFilesForDeletion } from '../common/pendingFileDeletions';
import { runCleanup } from '../common/runCleanup';
import { reconcilePhotos } from './reconcilePhotos';
import {
  discardImport,
  listStagingPaths,
  type StagedImport,
  type StagingDirectories,
} from './stagedImport';

/** The extracted JSON, plus its rows and indexes in both the database and the write-ahead log. */
const DISK_BYTES_PER_JSON_BYTE = 5;

export interface StageImportRequest {
  archive: PickedDocument;
  onProgress: ProgressListener;
}

function throwArchiveError(error: unknown): never {
  if (getErrorDetail(error).code === 'disk_full') throw error;
  throw createBackupError({ reason: 'unreadable_archive' }, String(error));
}

/** Applies every limit without extracting anything. */
async function inspectArchive(
  { archiver, fileStore }: Services,
  archive: PickedDocument,
): Promise<ArchiveLayout> {
  const entries = await archiver.listEntries(archive.uri).catch((error: unknown) => {
    // The size only explains a failure: some document providers report 0 for any remote file.
    if (archive.byteCount === 0)
      throw createBackupError({ reason: 'empty_file' }, 'byteCount is 0');
    return throwArchiveError(error);
  });
  const layout = getArchiveLayout(entries);
  const byteCount = layout.photoByteCount + layout.jsonEntry.size * DISK_BYTES_PER_JSON_BYTE;
  assertFreeSpace(byteCount, fileStore.getAvailableByteCount());
  return layout;
}

async function extractBackup(
  services: Services,
  { archive, onProgress }: StageImportRequest,
  directories: StagingDirectories,
): Promise<StagedImport> {
  const { archiver, database, fileStore } = services;
  const { extractionDirectory, photoDirectory } = directories;
  const { jsonEntry, photoEntryPath } = await inspectArchive(services, archive);
  await database.runExclusive((executor) =>
    markFilesForDeletion(executor, listStagingPaths(directories)),
  );

  // The JSON is validated first, so a refusal does not wait for gigabytes of photos.
  const extraction = { archiveUri: archive.uri, outputDirectory: extractionDirectory };
  await archiver
    .extractEntry({ ...extraction, entryPath: jsonEntry.path })
    .catch(throwArchiveError);
  const jsonPath = `${extractionDirectory}/${jsonEntry.path}`;
  const { exportedAt, tables } = parseBackup(await fileStore.readFile(jsonPath));

  if (photoEntryPath !== null) {
    await archiver
      .extractEntry({ ...extraction, entryPath: photoEntryPath, onProgress })
      .catch(throwArchiveError);
    await fileStore.moveDirectory(
      `${extractionDirectory}/${photoEntryPath}`,
      getParentDirectory(photoDirectory),
    );
  }
  const photoPaths = tables.CheckIn.flatMap((checkIn) => checkIn.photoPath ?? []);
  const photoCount = await reconcilePhotos(services, photoDirectory, photoPaths);

  return {
    ...directories,
    jsonPath,
    exportedAt,
    backupSummary: getBackupSummary(tables, photoCount),
    storedSummary: await database.runExclusive(getStoredDataSummary),
    missingPhotoCount: photoPaths.length - photoCount,
    lostCheckInCount: await database.runExclusive((executor) =>
      countLostCheckIns(executor, tables),
    ),
  };
}

/** Extracts and validates `request.archive`, then deletes it. The app's data does not change. */
export async function stageImport(
  services: Services,
  request: StageImportRequest,
): Promise<StagedImport> {
  const uuid = services.random.createUuid();
  const directories = {
    extractionDirectory: `staging-${uuid}`,
    photoDirectory: createPhotoDirectoryPath(uuid),
  };
  try {
    return await extractBackup(services, request, directories);
  } catch (error) {
    await discardImport(services, directories);
    throw error;
  } finally {
    await runCleanup(services, 'deletePickedArchive', () =>
      services.fileStore.deleteTemporaryFile(request.archive.uri),
    );
  }
}
