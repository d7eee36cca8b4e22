import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDatabase } from '@/database/createDatabase';
import { migrateDatabase } from '@/database/migrateDatabase';
import type { PlatformServices } from '@/services';
import type { SqlExecutor } from '@/services/Database';
import { createDocumentPicker } from '@/services/device/documentPicker';
import { createImageProcessor } from '@/services/device/imageProcessor';
import { createLogger } from '@/services/device/logger';
import { createPhotoPicker } from '@/services/device/photoPicker';
import { createRandom } from '@/services/device/random';
import { DATABASE_NAME, openSqlConnection } from '@/services/device/sqlConnection';
import type { SettingsStorage } from '@/services/SettingsStorage';

import { FakeArchiver } from '../fakes/FakeArchiver';
import { FakeBlocker } from '../fakes/FakeBlocker';
import { FakeClock } from '../fakes/FakeClock';
import { FakeHaptics } from '../fakes/FakeHaptics';
import { FakeNotifier } from '../fakes/FakeNotifier';
import { FakeRandom } from '../fakes/FakeRandom';
import { FakeSettingsStorage } from '../fakes/FakeSettingsStorage';
import { FakeTimeZoneMonitor } from '../fakes/FakeTimeZoneMonitor';
import { seedScenario } from '../scenarios';
import { BrowserFileStore } from './BrowserFileStore';
import { BrowserShareSheet } from './BrowserShareSheet';
import { drawSamplePhotos } from './drawSamplePhotos';

/** The services that a browser lacks. `devControls` exposes each of them. */
export interface BrowserFakes {
  archiver: FakeArchiver;
  blocker: FakeBlocker;
  clock: FakeClock;
  fileStore: BrowserFileStore;
  haptics: FakeHaptics;
  notifier: FakeNotifier;
}

export function createBrowserFakes(now: string | null): BrowserFakes {
  const clock = new FakeClock(now);
  const fileStore = new BrowserFileStore();
  return {
    archiver: new FakeArchiver(fileStore),
    blocker: new FakeBlocker(clock),
    clock,
    fileStore,
    haptics: new FakeHaptics(),
    notifier: new FakeNotifier(clock),
  };
}

async function openPersistentConnection({ fileStore }: BrowserFakes): Promise<SqlExecutor> {
  await fileStore.loadPersistedFiles();
  return openSqlConnection(DATABASE_NAME);
}

async function openScenarioConnection(fakes: BrowserFakes, scenario: string): Promise<SqlExecutor> {
  const connection = await openSqlConnection(':memory:');
  const database = createDatabase(() => Promise.resolve(connection));
  await migrateDatabase(database);

  const start = performance.now();
  const photos = await drawSamplePhotos();
  await seedScenario({ ...fakes, database, random: new FakeRandom() }, scenario, photos);
  // The cold start benchmark subtracts this measure.
  performance.measure('seeding', { start });
  return connection;
}

function createOnboardedSettingsStorage(): SettingsStorage {
  const storage = new FakeSettingsStorage();
  void storage.setItem('persist:settings', JSON.stringify({ onboarded: 'true' }));
  return storage;
}

/** With a `scenario`, all data is in memory; without one, it survives a reload. */
export function createBrowserServices(
  fakes: BrowserFakes,
  scenario: string | null,
): PlatformServices {
  return {
    ...fakes,
    documentPicker: createDocumentPicker(),
    imageProcessor: createImageProcessor(),
    logger: createLogger(),
    openSqlConnection: () =>
      scenario === null ? openPersistentConnection(fakes) : openScenarioConnection(fakes, scenario),
    photoPicker: createPhotoPicker(),
    random: createRandom(),
    settingsStorage: scenario === null ? AsyncStorage : createOnboardedSettingsStorage(),
    shareSheet: new BrowserShareSheet(fakes.fileStore),
    timeZoneMonitor: new FakeTimeZoneMonitor(),
  };
}
