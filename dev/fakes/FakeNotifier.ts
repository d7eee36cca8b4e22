import sortBy from 'lodash/sortBy';

import type { Clock } from '@/services/Clock';
import type { Notifier, PermissionStatus, ScheduledNotification } from '@/services/Notifier';

/** iOS keeps the soonest 64 notifications and drops the others silently. */
const MAX_PENDING_COUNT = 64;

export class FakeNotifier implements Notifier {
  systemSettingsOpenCount = 0;
  private readonly clock: Clock;
  private permissionStatus: PermissionStatus = 'granted';
  private isSchedulingFailing = false;
  private notifications: ScheduledNotification[] = [];
  private openListener: ((id: string) => void) | null = null;
  private launchNotificationId: string | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** With `undetermined`, the next request is granted. */
  setPermissionStatus(status: PermissionStatus): void {
    this.permissionStatus = status;
  }

  setSchedulingFailing(isFailing: boolean): void {
    this.isSchedulingFailing = isFailing;
  }

  /** Returns the notifications that the clock has not reached, soonest first. */
  listPendingNotifications(): ScheduledNotification[] {
    const now = this.clock.getNow();
    return this.notifications.filter(({ fireAt }) => fireAt > now);
  }

  /** Simulates a tap. Without a subscriber, it is the tap that launches the app. */
  openNotification(id: string): void {
    if (this.openListener) this.openListener(id);
    else this.launchNotificationId = id;
  }

  getPermissionStatus(): Promise<PermissionStatus> {
    return Promise.resolve(this.permissionStatus);
  }

  requestPermission(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'undetermined') this.setPermissionStatus('granted');
    return this.getPermissionStatus();
  }

  openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
    return Promise.resolve();
  }

  listScheduled(): Promise<ScheduledNotification[]> {
    return Promise.resolve(this.listPendingNotifications());
  }

  schedule(id: string, fireAt: Date, title: string, body: string): Promise<void> {
    if (this.isSchedulingFailing) return Promise.reject(new Error(`cannot schedule id ${id}`));
    if (this.permissionStatus === 'granted') {
      const otherNotifications = this.listPendingNotifications().filter((entry) => entry.id !== id);
      const notifications = [...otherNotifications, { id, fireAt, title, body }];
      this.notifications = sortBy(notifications, 'fireAt').slice(0, MAX_PENDING_COUNT);
    }
    return Promise.resolve();
  }

  cancel(id: string): Promise<void> {
    this.notifications = this.notifications.filter((entry) => entry.id !== id);
    return Promise.resolve();
  }

  cancelAll(): Promise<void> {
    this.notifications = [];
    return Promise.resolve();
  }

  subscribeToOpenedNotifications(listener: (id: string) => void): () => void {
    this.openListener = listener;
    if (this.launchNotificationId !== null) listener(this.launchNotificationId);
    this.launchNotificationId = null;
    return () => {
      this.openListener = null;
    };
  }
}
