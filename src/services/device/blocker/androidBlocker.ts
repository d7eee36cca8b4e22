import { AppState } from 'react-native';

import { type AndroidPermission, AppBlocker } from '../../../../modules/app-blocker';
import type { Blocker } from '../../Blocker';
import { createClock } from '../clock';
import { createLogger } from '../logger';
import { createScheduleWatcher } from './scheduleWatcher';

const PERMISSIONS: AndroidPermission[] = ['usageAccess', 'overlay'];

function listMissingPermissions(): AndroidPermission[] {
  return PERMISSIONS.filter((permission) => !AppBlocker.isPermissionGranted(permission));
}

function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

export function createAndroidBlocker(): Blocker {
  const watcher = createScheduleWatcher(createClock(), createLogger());

  return {
    hasSystemPicker: false,
    maxAppCount: null,
    isSupported: () => AppBlocker.isSupported(),
    hasPermission: () => Promise.resolve(listMissingPermissions().length === 0),
    listMissingPermissions: () => Promise.resolve(listMissingPermissions()),

    async requestPermission() {
      const [permission] = listMissingPermissions();
      if (!permission) return true;
      // These system pages return no result.
      await Promise.all([waitForForeground(), AppBlocker.openPermissionSettings(permission)]);
      return AppBlocker.isPermissionGranted(permission);
    },

    pickApps: () => Promise.resolve(null),

    async listInstalledApps() {
      const apps = await AppBlocker.listInstalledApps();
      const collator = new Intl.Collator();
      return apps.sort((first, second) => collator.compare(first.label, second.label));
    },

    setSchedule: (tokens, intervals) =>
      AppBlocker.saveSchedule(JSON.stringify({ tokens, intervals })),
    setActive: (tokens, isActive) => AppBlocker.setLockedTokens(isActive ? tokens : []),
    startWatcher: (runTick) => watcher.start(runTick),
  };
}
