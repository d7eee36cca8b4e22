/** Adjacent blocking occurrences of one date, merged. Times are wall-clock minutes. */
export interface BlockingInterval {
  /** A local date, as `YYYY-MM-DD`. */
  date: string;
  startMin: number;
  /** Exclusive; at most 1440. */
  endMin: number;
  /** The merged tasks in chronological order. Android's overlay names the current one. */
  tasks: { name: string; endMin: number }[];
  /** The unlock time in the user's clock format, for Android's overlay and notification. */
  unlockTimeText: string;
}

/** iOS needs `screenTime`. Android needs `usageAccess` and `overlay`. */
export type BlockerPermission = 'screenTime' | 'usageAccess' | 'overlay';

export interface InstalledApp {
  token: string;
  label: string;
  iconUri: string;
}

/** Locks other apps. A token is opaque and valid only on the device that produced it. */
export interface Blocker {
  /** True if tokens come from `pickApps` (iOS), false if they come from `listInstalledApps`. */
  readonly hasSystemPicker: boolean;
  /** The maximum number of tokens (50 on iOS), or null if there is no limit. */
  readonly maxAppCount: number | null;
  isSupported(): boolean;
  hasPermission(): Promise<boolean>;
  /** Returns the permissions that are not granted, in the order in which they are requested. */
  listMissingPermissions(): Promise<BlockerPermission[]>;
  /**
   * Requests the first missing permission and settles when the user is back in the app. Returns
   * true if that permission was granted or none was missing.
   */
  requestPermission(): Promise<boolean>;
  /** Opens the system picker with `selectedTokens` selected. Returns null if the user cancels. */
  pickApps(selectedTokens: string[]): Promise<string[] | null>;
  /** Returns Android's launchable apps by label, except the dialer, launcher, settings and this app. */
  listInstalledApps(): Promise<InstalledApp[]>;
  /**
   * Replaces the schedule that native code enforces while JavaScript is not running, and applies
   * it at once. `intervals` are chronological, merged and not yet ended.
   */
  setSchedule(tokens: string[], intervals: BlockingInterval[]): Promise<void>;
  /**
   * Locks or unlocks `tokens` at once, until the next native trigger reconciles with the schedule.
   * Locking has no effect outside a scheduled interval, where no trigger would end it.
   */
  setActive(tokens: string[], isActive: boolean): Promise<void>;
  /**
   * Keeps JavaScript running on Android and calls `runTick` each minute until it returns false.
   * Does nothing if the watcher is running, if the app is in the background, or on iOS.
   */
  startWatcher(runTick: () => Promise<boolean>): Promise<void>;
}
