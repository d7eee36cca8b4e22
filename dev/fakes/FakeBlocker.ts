import type { Blocker } from '@/services/Blocker';
import type { Clock } from '@/services/Clock';

export class FakeBlocker implements Blocker {
  readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  isSupported(): boolean {
    return false;
  }

  hasPermission(): Promise<boolean> {
    return Promise.resolve(false);
  }
}
