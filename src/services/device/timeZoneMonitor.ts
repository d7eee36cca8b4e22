import { reloadAppAsync } from 'expo';

import { AppBlocker } from '../../../modules/app-blocker';
import type { TimeZoneMonitor } from '../TimeZoneMonitor';

export function createTimeZoneMonitor(): TimeZoneMonitor {
  return {
    async reloadIfChanged() {
      const cachedOffsetMinutes = -new Date().getTimezoneOffset();
      if (AppBlocker.getUtcOffsetMinutes() !== cachedOffsetMinutes) {
        await reloadAppAsync('time zone changed');
      }
    },
  };
}
