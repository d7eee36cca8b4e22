import difference from 'lodash/difference';

import { getThumbnailDirectory, listPhotoFilePaths } from '@/lib/checkIns/photoFiles';
import type { Services } from '@/services';

/**
 * Deletes the files in `photoDirectory` that belong to none of `photoPaths`. Returns the number of
 * photos that are present in both sizes.
 */
export async function reconcilePhotos(
  { fileStore }: Services,
  photoDirectory: string,
  photoPaths: string[],
): Promise<number> {
  const sizeDirectories = [photoDirectory, getThumbnailDirectory(photoDirectory)];
  const existingPaths = new Set<string>();
  for (const directory of sizeDirectories) {
    const { childNames } = await fileStore.getDirectoryInfo(directory);
    for (const name of childNames) existingPaths.add(`${directory}/${name}`);
  }

  const pathsByPhoto = photoPaths.map((photoPath) => listPhotoFilePaths(photoDirectory, photoPath));
  const unreferencedPaths = difference([...existingPaths], sizeDirectories, pathsByPhoto.flat());
  for (const path of unreferencedPaths) await fileStore.deleteFile(path);

  return pathsByPhoto.filter((paths) => paths.every((path) => existingPaths.has(path))).length;
}
