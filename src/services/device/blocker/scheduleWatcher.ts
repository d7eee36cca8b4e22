import { AppState } from 'react-native';
import BackgroundService, { type BackgroundTaskOptions } from 'react-native-background-actions';

import type { Clock } from '../../Clock';
import type { Logger } from '../../Logger';

type TickHandler = () => Promise<boolean>;

interface ScheduleWatcher {
  start(runTick: TickHandler): Promise<void>;
}

const TASK_OPTIONS: BackgroundTaskOptions = {
  taskName: 'ScheduleWatcher',
  taskTitle: 'Following your timetable',
  taskDesc: 'Apps lock for tasks and unlock for breaks.',
  // The expo-notifications config plugin generates this drawable.
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  color: '#2B6652',
  foregroundServiceType: ['specialUse'],
};

export function createScheduleWatcher(clock: Clock, logger: Logger): ScheduleWatcher {
  let runLatestTick: TickHandler;
  let isStarting = false;

  function waitForMinuteTick(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = clock.subscribeToMinuteTicks(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  /** Never rejects, because the library releases its wake lock only when the task resolves. */
  async function runTicks(): Promise<void> {
    try {
      do {
        await waitForMinuteTick();
      } while (await runLatestTick());
    } catch (error) {
      logger.logError('scheduleWatcher', error);
    }
  }

  return {
    async start(runTick) {
      // The task outlives the activity, and a handler from a closed activity has stale settings.
      runLatestTick = runTick;
      // Android refuses to start a foreground service from the background.
      if (isStarting || BackgroundService.isRunning() || AppState.currentState !== 'active') return;

      isStarting = true;
      try {
        await BackgroundService.start(runTicks, TASK_OPTIONS);
      } finally {
        isStarting = false;
      }
    },
  };
}
