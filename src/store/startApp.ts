import { cleanUpStorage } from '@/commands/cleanUpStorage';
import { getPendingSettings } from '@/commands/common/replaceAllData';
import { migrateDatabase } from '@/database/migrateDatabase';
import { getPhotoDirectory } from '@/lib/checkIns/photoFiles';
import { toLocalDate } from '@/lib/date/localDate';
import { getTimetableRange } from '@/lib/schedule/timetableRange';

import { applyPendingSettings, applyPhotoDirectory } from './applyReplacement';
import type { AppRuntime } from './createRuntime';
import { challengesApi } from './endpoints/challenges';
import { scheduleApi } from './endpoints/schedule';
import { refreshStoredData } from './refreshApp';
import { setNowMs } from './slices/environment';

/** Fills the query cache, so that the Timetable's first frame has its blocks. */
async function preloadTimetable({ services, store }: AppRuntime): Promise<void> {
  const today = toLocalDate(services.clock.getNow());
  const range = getTimetableRange(today, store.getState().settings.weekStart);
  const options = { subscribe: false };
  await Promise.all([
    store.dispatch(scheduleApi.endpoints.getSchedule.initiate(range, options)),
    store.dispatch(challengesApi.endpoints.getChallengeSummary.initiate(today, options)),
  ]);
}

/** Prepares stored data for the first screen. Rejects, changing nothing, if it cannot be opened. */
export async function startApp(runtime: AppRuntime): Promise<void> {
  const { services, store, rehydration } = runtime;
  const { database } = services;
  await Promise.all([migrateDatabase(database), rehydration]);

  const pendingSettings = await database.runExclusive(getPendingSettings);
  if (pendingSettings) await store.dispatch(applyPendingSettings(pendingSettings));
  await cleanUpStorage(services);
  await store.dispatch(applyPhotoDirectory(await database.runExclusive(getPhotoDirectory)));
  await store.dispatch(refreshStoredData());
  await preloadTimetable(runtime);
  // This starts the first reconciliation, so it comes last: its queries would delay the Timetable's.
  store.dispatch(setNowMs(services.clock.getNow().getTime()));
}
