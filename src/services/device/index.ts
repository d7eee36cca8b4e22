import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PlatformServices } from '..';
import { createArchiver } from './archiver';
import { createBlocker } from './blocker';
import { createClock } from './clock';
import { createDocumentPicker } from './documentPicker';
import { createFileStore } from './fileStore';
import { createHaptics } from './haptics';
import { createImageProcessor } from './imageProcessor';
import { createLogger } from './logger';
import { createNotifier } from './notifier';
import { createPhotoPicker } from './photoPicker';
import { createRandom } from './random';
import { createShareSheet } from './shareSheet';
import { DATABASE_NAME, openSqlConnection } from './sqlConnection';
import { createTimeZoneMonitor } from './timeZoneMonitor';

export function createDeviceServices(): PlatformServices {
  return {
    archiver: createArchiver(),
    blocker: createBlocker(),
    clock: createClock(),
    documentPicker: createDocumentPicker(),
    fileStore: createFileStore(),
    haptics: createHaptics(),
    imageProcessor: createImageProcessor(),
    logger: createLogger(),
    notifier: createNotifier(),
    openSqlConnection: () => openSqlConnection(DATABASE_NAME),
    photoPicker: createPhotoPicker(),
    random: createRandom(),
    settingsStorage: AsyncStorage,
    shareSheet: createShareSheet(),
    timeZoneMonitor: createTimeZoneMonitor(),
  };
}
