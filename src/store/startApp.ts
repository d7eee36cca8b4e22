import { deleteAllMarkedFiles } from '@/commands/shared/pendingFileDeletions';
import { migrateDatabase } from '@/database/migrateDatabase';
import { getPhotoDirectory } from '@/lib/checkIns/photoFiles';

import type { AppRuntime } from './createRuntime';
import { refreshApp } from './refreshApp';
import { setPhotoDirectory } from './slices/environment';

/** Prepares stored data for the first screen. Rejects, changing nothing, if it cannot be opened. */
export async function startApp({ services, store, rehydration }: AppRuntime): Promise<void> {
  await Promise.all([migrateDatabase(services.database), rehydration]);
  await deleteAllMarkedFiles(services);
  store.dispatch(setPhotoDirectory(await services.database.runExclusive(getPhotoDirectory)));
  await store.dispatch(refreshApp());
}
