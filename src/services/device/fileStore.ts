import { Directory, File, Paths } from 'expo-file-system';

import { AppBlocker } from '../../../modules/app-blocker';
import type { FileStore, TemporaryFileKind } from '../FileStore';
import { ensureDirectory, EXPORT_DIRECTORY_NAME, getStoredFileUri } from './directories';

/** The subdirectories of the cache directory that each Expo module writes to. */
const CACHE_DIRECTORY_NAMES: Record<TemporaryFileKind, string[]> = {
  sourcePhoto: ['Camera', 'ImagePicker'],
  encodedPhoto: ['ImageManipulator'],
  pickedDocument: ['DocumentPicker'],
  exportedArchive: [EXPORT_DIRECTORY_NAME],
};

function deleteIfExists(uri: string): Promise<void> {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  return Promise.resolve();
}

export function createFileStore(): FileStore {
  return {
    getUri: getStoredFileUri,
    getAvailableByteCount: () => Paths.availableDiskSpace,

    getDirectoryInfo(path) {
      const directory = new Directory(getStoredFileUri(path));
      const info = directory.exists ? directory.info() : undefined;
      return Promise.resolve({ childNames: info?.files ?? [], byteCount: info?.size ?? 0 });
    },

    readFile: (path) => new File(getStoredFileUri(path)).bytes(),

    async importFile(sourceUri, path) {
      const destination = new File(getStoredFileUri(path));
      ensureDirectory(destination.parentDirectory.uri);
      await new File(sourceUri).move(destination);
    },

    async moveDirectory(path, parentPath) {
      const directory = new Directory(getStoredFileUri(path));
      if (directory.exists) await directory.move(ensureDirectory(getStoredFileUri(parentPath)));
    },

    deleteTemporaryFile: deleteIfExists,

    async clearTemporaryFiles(kinds) {
      for (const name of kinds.flatMap((kind) => CACHE_DIRECTORY_NAMES[kind])) {
        await deleteIfExists(Paths.join(Paths.cache, name));
      }
    },

    deleteFile: (path) => deleteIfExists(getStoredFileUri(path)),

    excludeFromCloudBackup() {
      // The exclusion is an attribute of a directory, so the directory must exist first.
      ensureDirectory(getStoredFileUri(''));
      return AppBlocker.excludeFromCloudBackup();
    },
  };
}
