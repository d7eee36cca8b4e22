import { createPersistoid } from 'redux-persist';

import type { DataReplacement } from '@/commands/common/replaceAllData';
import { runCleanup } from '@/commands/common/runCleanup';
import { setMetadata } from '@/database/metadata';
import type { Settings } from '@/lib/settings';
import type { SettingsStorage } from '@/services/SettingsStorage';

import { refreshApp } from './refreshApp';
import { setPhotoDirectory } from './slices/environment';
import { settingsSlice, updateSettings } from './slices/settings';
import { setSelectedDate } from './slices/timetable';
import type { AppThunk } from './types';

/** Unlike the store's own persistor, rejects when the write fails. */
async function writeSettings(storage: SettingsStorage, settings: Settings): Promise<void> {
  const persistoid = createPersistoid({
    key: settingsSlice.name,
    storage,
    writeFailHandler(error) {
      throw error;
    },
  });
  persistoid.update(settings);
  await persistoid.flush();
}

/** The database keeps `settings` pending, for the next launch, until they are persisted. */
export function applyPendingSettings(settings: Settings): AppThunk<Promise<void>> {
  return (dispatch, getState, services) => {
    dispatch(updateSettings(settings));
    return runCleanup(services, 'applyPendingSettings', async () => {
      await writeSettings(services.settingsStorage, getState().settings);
      await services.database.runExclusive((executor) =>
        setMetadata(executor, 'pendingSettings', null),
      );
    });
  };
}

export function applyPhotoDirectory(photoDirectory: string): AppThunk<Promise<void>> {
  return (dispatch, _, services) => {
    dispatch(setPhotoDirectory(photoDirectory));
    return runCleanup(services, 'excludeFromCloudBackup', () =>
      services.fileStore.excludeFromCloudBackup(),
    );
  };
}

/** Switches the store to the data that an import or a deletion has committed. Never rejects. */
export function applyReplacement(replacement: DataReplacement): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(setSelectedDate(null));
    await dispatch(applyPhotoDirectory(replacement.photoDirectory));
    await dispatch(applyPendingSettings(replacement.settings));
    await dispatch(refreshApp());
  };
}
