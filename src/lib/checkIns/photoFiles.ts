import { getMetadata } from '@/database/metadata';
import type { SqlExecutor } from '@/services/Database';

export const DEFAULT_PHOTO_DIRECTORY = 'photos';

export type PhotoSize = 'full' | 'thumbnail';

/** Returns the directory that `CheckIn.photoPath` is relative to. An import replaces it. */
export async function getPhotoDirectory(executor: SqlExecutor): Promise<string> {
  return (await getMetadata(executor, 'photoDirectory')) ?? DEFAULT_PHOTO_DIRECTORY;
}

export function getThumbnailDirectory(photoDirectory: string): string {
  return `${photoDirectory}/thumbnails`;
}

/** Returns the `FileStore` path of each size of a photo. */
export function getPhotoFilePaths(
  photoDirectory: string,
  photoPath: string,
): Record<PhotoSize, string> {
  return {
    full: `${photoDirectory}/${photoPath}`,
    thumbnail: `${getThumbnailDirectory(photoDirectory)}/${photoPath}`,
  };
}

export function listPhotoFilePaths(photoDirectory: string, photoPath: string): string[] {
  return Object.values(getPhotoFilePaths(photoDirectory, photoPath));
}
