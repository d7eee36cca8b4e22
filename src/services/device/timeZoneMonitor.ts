import { reloadAppAsync } from 'expo';
import BackgroundService from 'react-native-background-actions';

import { AppBlocker } from '../../../modules/app-blocker';
import type { TimeZoneMonitor } from '../TimeZoneMonitor';

export function createTimeZoneMonitor(): TimeZoneMonitor {
  return {
    async reloadIfChanged() {
      const cachedOffsetMinutes = -new Date().getTimezoneOffset();
      if (AppBlocker.getUtcOffsetMinutes() !== cachedOffsetMinutes) {
        // A reload discards the schedule watcher's task without releasing its wake lock.
        await BackgroundService.stop();
        await reloadAppAsync('time zone changed');
      }
    },
  };
}
