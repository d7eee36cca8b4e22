import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import once from 'lodash/once';

import { AppBlocker } from '../../../../modules/app-blocker';
import type { Blocker, BlockingInterval } from '../../Blocker';
import { filterMonitoredIntervals, selectActivities } from './deviceActivities';

/** iOS shields nothing when given more application tokens. */
const MAX_APP_COUNT = 50;
const STATUS_POLL_COUNT = 8;
const STATUS_POLL_INTERVAL_MS = 200;

/** Just after launch, iOS can report `notDetermined` for an app that is authorized. */
async function waitForAuthorizationStatus(): Promise<void> {
  for (let pollIndex = 0; pollIndex < STATUS_POLL_COUNT; pollIndex++) {
    if ((await AppBlocker.getAuthorizationStatus()) !== 'notDetermined') return;
    await new Promise((resolve) => setTimeout(resolve, STATUS_POLL_INTERVAL_MS));
  }

  // Only a request is documented to set the status, and it shows no prompt to an authorized app.
  // If it fails, the status stays `notDetermined` and Settings offers to ask again.
  const wasAuthorized = (await AppBlocker.listActivityNames()).length > 0;
  if (wasAuthorized) await AppBlocker.requestAuthorization().catch(() => false);
}

async function setSchedule(tokens: string[], intervals: BlockingInterval[]): Promise<void> {
  function saveMonitoredIntervals(activityNames: string[]): Promise<void> {
    return AppBlocker.saveSchedule(
      JSON.stringify({ tokens, intervals: filterMonitoredIntervals(intervals, activityNames) }),
    );
  }

  const activities = selectActivities(intervals);
  const requiredNames = activities.map(({ name }) => name);
  const registeredNames = await AppBlocker.listActivityNames();

  // In this order every saved interval has an end callback, even if a later step fails.
  await saveMonitoredIntervals(intersection(registeredNames, requiredNames));
  for (const name of difference(registeredNames, requiredNames)) {
    await AppBlocker.stopActivity(name);
  }
  for (const { name, startMin, endMin } of activities) {
    if (!registeredNames.includes(name)) await AppBlocker.startActivity(name, startMin, endMin);
  }
  await saveMonitoredIntervals(requiredNames);
}

export function createIosBlocker(): Blocker {
  const waitForInitialStatus = once(waitForAuthorizationStatus);

  async function hasPermission(): Promise<boolean> {
    await waitForInitialStatus();
    return (await AppBlocker.getAuthorizationStatus()) === 'approved';
  }

  return {
    hasSystemPicker: true,
    maxAppCount: MAX_APP_COUNT,
    isSupported: () => AppBlocker.isSupported(),
    hasPermission,
    listMissingPermissions: async () => ((await hasPermission()) ? [] : ['screenTime']),
    requestPermission: () => AppBlocker.requestAuthorization(),
    pickApps: (selectedTokens) => AppBlocker.pickApps(selectedTokens),
    listInstalledApps: () => Promise.resolve([]),
    setSchedule,
    setActive: (tokens, isActive) => AppBlocker.setLockedTokens(isActive ? tokens : []),
    startWatcher: () => Promise.resolve(),
  };
}
