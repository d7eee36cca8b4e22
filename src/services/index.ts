import type { Blocker } from './Blocker';
import type { Clock } from './Clock';
import type { Database, SqlExecutor } from './Database';
import type { FileStore } from './FileStore';
import type { Haptics } from './Haptics';
import type { ImageProcessor } from './ImageProcessor';
import type { Logger } from './Logger';
import type { Notifier } from './Notifier';
import type { PhotoPicker } from './PhotoPicker';
import type { Random } from './Random';
import type { SettingsStorage } from './SettingsStorage';
import type { TimeZoneMonitor } from './TimeZoneMonitor';

/** What an entry point passes to `App`. */
export interface PlatformServices {
  blocker: Blocker;
  clock: Clock;
  fileStore: FileStore;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  logger: Logger;
  notifier: Notifier;
  openSqlConnection: () => Promise<SqlExecutor>;
  photoPicker: PhotoPicker;
  random: Random;
  settingsStorage: SettingsStorage;
  timeZoneMonitor: TimeZoneMonitor;
}

/** What commands and queries receive: the SQL connection is reachable only through its queue. */
export interface Services extends Omit<PlatformServices, 'openSqlConnection'> {
  database: Database;
}
