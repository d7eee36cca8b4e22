import type { Clock } from '@/services/Clock';
import { createClock } from '@/services/device/clock';

/** Follows the real clock until a time is set, then stays at that time. */
export class FakeClock implements Clock {
  private readonly realClock = createClock();
  private fixedDateTime: string | null;

  constructor(dateTime: string | null) {
    this.fixedDateTime = dateTime;
  }

  /** `dateTime` is an ISO 8601 string; without an offset it is local time. */
  setTime(dateTime: string): void {
    this.fixedDateTime = dateTime;
  }

  getNow(): Date {
    return this.fixedDateTime === null ? this.realClock.getNow() : new Date(this.fixedDateTime);
  }

  subscribeToMinuteTicks(listener: () => void): () => void {
    return this.realClock.subscribeToMinuteTicks(listener);
  }
}
