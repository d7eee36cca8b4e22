import type { Archiver } from './Archiver';
import type { Blocker } from './Blocker';
import type { Clock } from './Clock';
import type { Database, SqlExecutor } from './Database';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStore } from './FileStore';
import type { Haptics } from './Haptics';
import type { ImageProcessor } from './ImageProcessor';
import type { Logger } from './Logger';
import type { Notifier } from './Notifier';
import type { PhotoPicker } from './PhotoPicker';
import type { Random } from './Random';
import type { SettingsStorage } from './SettingsStorage';
import type { ShareSheet } from './ShareSheet';
import type { TimeZoneMonitor } from './TimeZoneMonitor';

/** What an entry point passes to `App`. */
export interface PlatformServices {
  archiver: Archiver;
  blocker: Blocker;
  clock: Clock;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  logger: Logger;
  notifier: Notifier;
  openSqlConnection: () => Promise<SqlExecutor>;
  photoPicker: PhotoPicker;
  random: Random;
  settingsStorage: SettingsStorage;
  shareSheet: ShareSheet;
  timeZoneMonitor: TimeZoneMonitor;
}

/** What commands and queries receive: the SQL connection is reachable only through its queue. */
export interface Services extends Omit<PlatformServices, 'openSqlConnection'> {
  database: Database;
}
