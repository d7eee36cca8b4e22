import type { Clock } from '@/services/Clock';
import type { Notifier, PermissionStatus } from '@/services/Notifier';

export class FakeNotifier implements Notifier {
  systemSettingsOpenCount = 0;
  private permissionStatus: PermissionStatus = 'granted';
  readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  setPermissionStatus(status: PermissionStatus): void {
    this.permissionStatus = status;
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
}
