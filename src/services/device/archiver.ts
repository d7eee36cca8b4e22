import { File, Paths } from 'expo-file-system';
import { listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive';

import type { Archiver } from '../Archiver';
import { ensureDirectory, EXPORT_DIRECTORY_NAME, getStoredFileUri } from './directories';

const SIZE_POLL_INTERVAL_MS = 200;

/** react-native-zip-archive removes `file://` but does not percent-decode. */
function toNativePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function createArchiver(): Archiver {
  return {
    async createArchive({ archiveName, file, directory, onProgress }) {
      const outputDirectory = ensureDirectory(Paths.join(Paths.cache, EXPORT_DIRECTORY_NAME));
      const sourceDirectory = ensureDirectory(getStoredFileUri(directory));
      const sourceFile = new File(outputDirectory, file.name);
      const archive = new File(outputDirectory, archiveName);
      sourceFile.write(file.bytes);

      // Android sends no progress event inside a subdirectory, so the output size is polled.
      const expectedByteCount = sourceFile.size + (sourceDirectory.size ?? 0);
      const pollTimer = setInterval(() => {
        if (archive.exists) onProgress(Math.min(archive.size / expectedByteCount, 1));
      }, SIZE_POLL_INTERVAL_MS);

      try {
        const sourcePaths = [sourceFile.uri, sourceDirectory.uri].map(toNativePath);
        // Almost every byte is JPEG data, which deflate cannot shrink.
        await zip(sourcePaths, toNativePath(archive.uri), NO_COMPRESSION);
        return archive.uri;
      } finally {
        clearInterval(pollTimer);
        sourceFile.delete();
      }
    },

    listEntries: (archiveUri) => listContents(toNativePath(archiveUri)),

    async extractEntry({ archiveUri, entryPath, outputDirectory, onProgress }) {
      const subscription = subscribe(({ progress }) => onProgress?.(progress));
      const outputPath = toNativePath(getStoredFileUri(outputDirectory));
      try {
        await unzip(toNativePath(archiveUri), outputPath, { entries: [entryPath] });
      } finally {
        subscription.remove();
      }
    },
  };
}
