import { cleanUpStorage } from '@/commands/cleanUpStorage';
import { getPendingSettings } from '@/commands/common/replaceAllData';
import { migrateDatabase } from '@/database/migrateDatabase';
import { getPhotoDirectory } from '@/lib/checkIns/photoFiles';

import { applyPendingSettings, applyPhotoDirectory } from './applyReplacement';
import type { AppRuntime } from './createRuntime';
import { refreshApp } from './refreshApp';

/** Prepares stored data for the first screen. Rejects, changing nothing, if it cannot be opened. */
export async function startApp({ services, store, rehydration }: AppRuntime): Promise<void> {
  const { database } = services;
  await Promise.all([migrateDatabase(database), rehydration]);

  const pendingSettings = await database.runExclusive(getPendingSettings);
  if (pendingSettings) await store.dispatch(applyPendingSettings(pendingSettings));
  await cleanUpStorage(services);
  await store.dispatch(applyPhotoDirectory(await database.runExclusive(getPhotoDirectory)));
  await store.dispatch(refreshApp());
}
