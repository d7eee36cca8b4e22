import { createPhotoDirectoryPath } from '@/lib/backup/photoDirectories';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import type { Services } from '@/services';

import { type DataReplacement, replaceAllData } from './common/replaceAllData';

export async function deleteAllData(services: Services): Promise<DataReplacement> {
  // If deleting the old directory fails, it stays marked, so new photos must not be saved there.
  const photoDirectory = createPhotoDirectoryPath(services.random.createUuid());
  const replacement = { photoDirectory, settings: DEFAULT_SETTINGS };
  await replaceAllData(services, replacement);
  return replacement;
}
