/** `undetermined` means that the system prompt can be shown; `denied`, that it cannot. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

/** Local notifications. */
export interface Notifier {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
  /** Returns the notifications that have not been delivered yet. */
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Replaces a scheduled notification with the same `id`. Does nothing without permission. */
  schedule(id: string, fireAt: Date, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /**
   * Calls `listener` once for each notification that the user opens, including the one that
   * launched the app. Returns the unsubscribe function.
   */
  subscribeToOpenedNotifications(listener: (id: string) => void): () => void;
}
