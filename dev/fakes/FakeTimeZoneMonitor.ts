import type { TimeZoneMonitor } from '@/services/TimeZoneMonitor';

export class FakeTimeZoneMonitor implements TimeZoneMonitor {
  checkCount = 0;

  reloadIfChanged(): Promise<void> {
    this.checkCount += 1;
    return Promise.resolve();
  }
}
