export interface TimeZoneMonitor {
  /** Restarts the JavaScript runtime if its cached time zone differs from the OS's. */
  reloadIfChanged(): Promise<void>;
}
