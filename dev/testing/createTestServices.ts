import { createDatabase } from '@/database/createDatabase';
import { migrateDatabase } from '@/database/migrateDatabase';
import type { PlatformServices, Services } from '@/services';

import { FakeArchiver } from '../fakes/FakeArchiver';
import { FakeBlocker } from '../fakes/FakeBlocker';
import { FakeClock } from '../fakes/FakeClock';
import { FakeDocumentPicker } from '../fakes/FakeDocumentPicker';
import { FakeFileStore } from '../fakes/FakeFileStore';
import { FakeHaptics } from '../fakes/FakeHaptics';
import { FakeImageProcessor } from '../fakes/FakeImageProcessor';
import { FakeLogger } from '../fakes/FakeLogger';
import { FakeNotifier } from '../fakes/FakeNotifier';
import { FakePhotoPicker } from '../fakes/FakePhotoPicker';
import { FakeRandom } from '../fakes/FakeRandom';
import { FakeSettingsStorage } from '../fakes/FakeSettingsStorage';
import { FakeShareSheet } from '../fakes/FakeShareSheet';
import { FakeTimeZoneMonitor } from '../fakes/FakeTimeZoneMonitor';
import { type MemoryConnection, openMemoryConnection } from './openMemoryConnection';

/** Commands accept it as `Services`, and `createRuntime` accepts it as `PlatformServices`. */
export interface TestServices extends Services, PlatformServices {
  archiver: FakeArchiver;
  blocker: FakeBlocker;
  clock: FakeClock;
  connection: MemoryConnection;
  documentPicker: FakeDocumentPicker;
  fileStore: FakeFileStore;
  haptics: FakeHaptics;
  imageProcessor: FakeImageProcessor;
  logger: FakeLogger;
  notifier: FakeNotifier;
  photoPicker: FakePhotoPicker;
  random: FakeRandom;
  shareSheet: FakeShareSheet;
  timeZoneMonitor: FakeTimeZoneMonitor;
}

/** Returns fakes around a migrated database, empty by default. The default time is on a Monday. */
export async function createTestServices(
  now = '2027-02-01T06:00',
  databaseFile?: Uint8Array,
): Promise<TestServices> {
  const connection = await openMemoryConnection(databaseFile);
  const database = createDatabase(() => Promise.resolve(connection));
  await migrateDatabase(database);
  const clock = new FakeClock(now);
  const fileStore = new FakeFileStore();

  return {
    archiver: new FakeArchiver(fileStore),
    blocker: new FakeBlocker(clock),
    clock,
    connection,
    database,
    documentPicker: new FakeDocumentPicker(fileStore),
    fileStore,
    haptics: new FakeHaptics(),
    imageProcessor: new FakeImageProcessor(fileStore),
    logger: new FakeLogger(),
    notifier: new FakeNotifier(clock),
    openSqlConnection: () => Promise.resolve(connection),
    photoPicker: new FakePhotoPicker(),
    random: new FakeRandom(),
    settingsStorage: new FakeSettingsStorage(),
    shareSheet: new FakeShareSheet(fileStore),
    timeZoneMonitor: new FakeTimeZoneMonitor(),
  };
}
