import { PHOTO_DIRECTORY_NAME } from './archiveLayout';

// The photo directory is always named as in the archive and is alone in its parent, so an export
// zips that parent without copying. Zipping the photo directory itself would be quadratic on
// Android, where the zip library rewrites the central directory after each top-level file.

/** Returns an unused photo directory for the data that an import or a deletion puts in place. */
export function createPhotoDirectoryPath(uuid: string): string {
  return `${uuid}/${PHOTO_DIRECTORY_NAME}`;
}

/** Returns the `FileStore` root, an empty path, for the first photo directory of an installation. */
export function getParentDirectory(photoDirectory: string): string {
  return photoDirectory.split('/').slice(0, -1).join('/');
}

/** Returns the directory whose deletion removes `photoDirectory` and leaves no empty parent. */
export function getTopLevelDirectory(photoDirectory: string): string {
  return photoDirectory.replace(/\/.*/, '');
}
