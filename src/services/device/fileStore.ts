import { File, Paths } from 'expo-file-system';

import type { FileStore } from '../FileStore';

function deleteIfExists(file: File): Promise<void> {
  if (file.exists) file.delete();
  return Promise.resolve();
}

export function createFileStore(): FileStore {
  return {
    getUri: (path) => Paths.join(Paths.document, path),

    async importFile(sourceUri, path) {
      const destination = new File(Paths.document, path);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(sourceUri).move(destination);
    },

    deleteTemporaryFile: (uri) => deleteIfExists(new File(uri)),
    deleteFile: (path) => deleteIfExists(new File(Paths.document, path)),
  };
}
