import { millisecondsInMinute } from 'date-fns/constants';

import type { Clock } from '../Clock';

export function createClock(): Clock {
  return {
    getNow: () => new Date(),

    subscribeToMinuteTicks(listener) {
      let timeoutId: ReturnType<typeof setTimeout>;

      // Each delay is measured from the current time, so a late timer does not shift later ticks.
      function scheduleTick(): void {
        const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
        timeoutId = setTimeout(() => {
          scheduleTick();
          listener();
        }, delayMs);
      }

      scheduleTick();
      return () => clearTimeout(timeoutId);
    },
  };
}
