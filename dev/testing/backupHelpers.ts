import difference from 'lodash/difference';
import noop from 'lodash/noop';

import { exportBackup } from '@/commands/exportBackup';
import { commitImport } from '@/commands/importBackup/commitImport';
import type { StagedImport } from '@/commands/importBackup/stagedImport';
import { stageImport } from '@/commands/importBackup/stageImport';
import { getMetadata } from '@/database/metadata';
import { TABLE_COLUMNS, type TableName } from '@/database/tables';
import { getPhotoDirectory, listPhotoFilePaths } from '@/lib/checkIns/photoFiles';
import type { CheckIn } from '@/lib/checkIns/types';
import { DEFAULT_SETTINGS } from '@/lib/settings';

import type { TestServices } from './createTestServices';
import { readTable } from './scheduleHelpers';

/** Everything that a backup must preserve, apart from Settings. */
export interface DataSnapshot {
  tables: Partial<Record<TableName, unknown[]>>;
  generatedThroughDate: string | null;
  /** Hexadecimal contents, keyed by the path inside the photo directory. */
  photos: Record<string, string>;
}

export async function exportArchive(
  services: TestServices,
  settings = DEFAULT_SETTINGS,
): Promise<Uint8Array> {
  await exportBackup(services, { onProgress: noop }, settings);
  const file = services.shareSheet.sharedFiles.at(-1);
  if (!file) throw new Error('exportBackup shared no file');
  return file.bytes;
}

export function stageArchive(services: TestServices, bytes: Uint8Array): Promise<StagedImport> {
  const archive = services.documentPicker.createDocument(bytes);
  return stageImport(services, { archive, onProgress: noop });
}

/** Runs the commands only. The store's mutation also applies Settings and refreshes. */
export async function importArchive(services: TestServices, bytes: Uint8Array): Promise<void> {
  const stagedImport = await stageArchive(services, bytes);
  await commitImport(services, { stagedImport, onProgress: noop });
}

export async function readDataSnapshot(services: TestServices): Promise<DataSnapshot> {
  const { database, fileStore } = services;
  const { Metadata, PendingFileDeletion, ...userTables } = TABLE_COLUMNS;
  const tables: DataSnapshot['tables'] = {};
  for (const name of Object.keys(userTables) as TableName[]) {
    tables[name] = await readTable(services, name);
  }
  const files = fileStore.listFiles(await database.runExclusive(getPhotoDirectory));

  return {
    tables,
    generatedThroughDate: await database.runExclusive((executor) =>
      getMetadata(executor, 'generatedThroughDate'),
    ),
    photos: Object.fromEntries(
      files.map(([path, bytes]) => [path, Buffer.from(bytes).toString('hex')]),
    ),
  };
}

/** Returns the stored and temporary files that no check-in references. */
export async function listOrphanFiles(services: TestServices): Promise<string[]> {
  const { database, fileStore } = services;
  const photoDirectory = await database.runExclusive(getPhotoDirectory);
  const checkIns = (await readTable(services, 'CheckIn')) as CheckIn[];
  const referencedPaths = checkIns.flatMap(({ photoPath }) =>
    photoPath ? listPhotoFilePaths(photoDirectory, photoPath) : [],
  );
  return difference(
    [...fileStore.files.keys(), ...fileStore.temporaryFiles.keys()],
    referencedPaths,
  );
}
