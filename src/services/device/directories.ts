import { Directory, Paths } from 'expo-file-system';

/** Separates `FileStore` paths from the database, which is also in the document directory. */
const ROOT_DIRECTORY_NAME = 'media';

/** Inside the cache directory. */
export const EXPORT_DIRECTORY_NAME = 'Export';

/** Resolves a `FileStore` path on each call, because iOS moves the document directory. */
export function getStoredFileUri(path: string): string {
  return Paths.join(Paths.document, ROOT_DIRECTORY_NAME, path);
}

export function ensureDirectory(uri: string): Directory {
  const directory = new Directory(uri);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}
