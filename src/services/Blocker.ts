export interface Blocker {
  isSupported(): boolean;
  hasPermission(): Promise<boolean>;
}
