import { toLocalDate } from '@/lib/date/localDate';
import { getMinuteOfDay } from '@/lib/date/localTime';
import type {
  Blocker,
  BlockerPermission,
  BlockingInterval,
  InstalledApp,
} from '@/services/Blocker';
import type { Clock } from '@/services/Clock';
import type { PermissionStatus } from '@/services/Notifier';

import { SAMPLE_APPS } from './sampleApps';

type Platform = 'android' | 'ios';

const IOS_MAX_APP_COUNT = 50;
const REQUIRED_PERMISSIONS: Record<Platform, BlockerPermission[]> = {
  android: ['usageAccess', 'overlay'],
  ios: ['screenTime'],
};

/** Starts as an Android phone with both permissions. */
export class FakeBlocker implements Blocker {
  tokens: string[] = [];
  intervals: BlockingInterval[] = [];
  /** The argument of the latest `setActive` call. */
  isActive = false;
  installedApps: InstalledApp[] = SAMPLE_APPS;
  /** The result of the system picker. Null cancels it. */
  pickedTokens: string[] | null = SAMPLE_APPS.slice(0, 4).map((app) => app.token);
  private readonly clock: Clock;
  private platform: Platform = 'android';
  private isDeviceSupported = true;
  private permissionStatus: PermissionStatus = 'granted';
  private grantedRequestCount = 0;
  private failingMethods: (keyof Blocker)[] = [];
  private unlockedInterval: BlockingInterval | undefined;
  private runTick: (() => Promise<boolean>) | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  get hasSystemPicker(): boolean {
    return this.platform === 'ios';
  }

  get maxAppCount(): number | null {
    return this.platform === 'ios' ? IOS_MAX_APP_COUNT : null;
  }

  setPlatform(platform: Platform): void {
    this.platform = platform;
  }

  setSupported(isSupported: boolean): void {
    this.isDeviceSupported = isSupported;
  }

  /** With `undetermined`, each request grants one permission. With `denied`, each is refused. */
  setPermissionStatus(status: PermissionStatus): void {
    this.permissionStatus = status;
    this.grantedRequestCount = 0;
  }

  /** Makes exactly these methods reject. */
  setFailingMethods(methodNames: (keyof Blocker)[]): void {
    this.failingMethods = methodNames;
  }

  /** Answers from the stored schedule and the clock, as native code does without JavaScript. */
  isBlocking(token = this.tokens[0]): boolean {
    const interval = this.findCurrentInterval();
    const isLocked = interval !== undefined && interval !== this.unlockedInterval;
    const isSelected = token !== undefined && this.tokens.includes(token);
    const canEnforce = this.isDeviceSupported && this.getMissingPermissions().length === 0;
    return isLocked && isSelected && canEnforce;
  }

  isWatcherRunning(): boolean {
    return this.runTick !== null;
  }

  async runWatcherTick(): Promise<void> {
    if (!(await this.runTick?.())) this.runTick = null;
  }

  isSupported(): boolean {
    return this.isDeviceSupported;
  }

  async hasPermission(): Promise<boolean> {
    await this.rejectIfFailing('hasPermission');
    return this.getMissingPermissions().length === 0;
  }

  async listMissingPermissions(): Promise<BlockerPermission[]> {
    await this.rejectIfFailing('listMissingPermissions');
    return this.getMissingPermissions();
  }

  async requestPermission(): Promise<boolean> {
    await this.rejectIfFailing('requestPermission');
    if (this.permissionStatus === 'denied') return false;
    this.grantedRequestCount += 1;
    return true;
  }

  async pickApps(): Promise<string[] | null> {
    await this.rejectIfFailing('pickApps');
    return this.pickedTokens;
  }

  async listInstalledApps(): Promise<InstalledApp[]> {
    await this.rejectIfFailing('listInstalledApps');
    return this.installedApps;
  }

  async setSchedule(tokens: string[], intervals: BlockingInterval[]): Promise<void> {
    await this.rejectIfFailing('setSchedule');
    this.tokens = tokens;
    this.intervals = intervals;
    this.unlockedInterval = undefined;
  }

  async setActive(tokens: string[], isActive: boolean): Promise<void> {
    await this.rejectIfFailing('setActive');
    this.tokens = tokens;
    this.isActive = isActive;
    this.unlockedInterval = isActive ? undefined : this.findCurrentInterval();
  }

  async startWatcher(runTick: () => Promise<boolean>): Promise<void> {
    await this.rejectIfFailing('startWatcher');
    if (this.platform === 'android') this.runTick ??= runTick;
  }

  private getMissingPermissions(): BlockerPermission[] {
    if (this.permissionStatus === 'granted') return [];
    return REQUIRED_PERMISSIONS[this.platform].slice(this.grantedRequestCount);
  }

  private findCurrentInterval(): BlockingInterval | undefined {
    const now = this.clock.getNow();
    const today = toLocalDate(now);
    const minute = getMinuteOfDay(now);
    return this.intervals.find(
      ({ date, startMin, endMin }) => date === today && startMin <= minute && minute < endMin,
    );
  }

  private rejectIfFailing(methodName: keyof Blocker): Promise<void> {
    return this.failingMethods.includes(methodName)
      ? Promise.reject(new Error(`Blocker.${methodName} failed`))
      : Promise.resolve();
  }
}
