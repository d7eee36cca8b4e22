export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
