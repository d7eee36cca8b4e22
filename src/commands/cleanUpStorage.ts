import { differenceInHours } from 'date-fns/differenceInHours';

import { getMetadata } from '@/database/metadata';
import type { Services } from '@/services';

import { deleteAllMarkedFiles } from './common/pendingFileDeletions';
import { purgeReplacedData } from './common/replaceAllData';
import { runCleanup } from './common/runCleanup';

/** How long an exported archive stays readable for an app that uploads it in the background. */
const SHARED_ARCHIVE_RETENTION_HOURS = 24;

async function clearStaleTemporaryFiles({ clock, database, fileStore }: Services): Promise<void> {
  // Source photos stay, because a restored check-in draft can refer to one.
  await fileStore.clearTemporaryFiles(['encodedPhoto', 'pickedDocument']);

  const sharedAt = await database.runExclusive((executor) => getMetadata(executor, 'lastShareAt'));
  if (!sharedAt || differenceInHours(clock.getNow(), sharedAt) >= SHARED_ARCHIVE_RETENTION_HOURS) {
    await fileStore.clearTemporaryFiles(['exportedArchive']);
  }
}

/** Runs at launch. It visits only what an earlier process left unfinished, never the history. */
export async function cleanUpStorage(services: Services): Promise<void> {
  await deleteAllMarkedFiles(services);
  await purgeReplacedData(services);
  await runCleanup(services, 'clearStaleTemporaryFiles', () => clearStaleTemporaryFiles(services));
}
