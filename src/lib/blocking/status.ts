import { addMinutes } from 'date-fns/addMinutes';

import { toLocalDateTime } from '@/lib/date/localTime';
import { hasStarted } from '@/lib/schedule/status';
import type { Settings } from '@/lib/settings';
import type { BlockingInterval } from '@/services/Blocker';

import type { BlockerStatus } from './types';

const WATCHER_LEAD_MINUTES = 60;

/** Returns the first reason for which nothing can be locked, or null when there is none. */
export function findInactiveStatus(
  settings: Settings,
  hasPermission: boolean,
): BlockerStatus | null {
  if (!hasPermission) return { state: 'permission_missing' };
  if (!settings.blockerEnabled) return { state: 'disabled' };
  return settings.blockedAppTokens.length === 0 ? { state: 'no_apps' } : null;
}

/** `intervals` are chronological and not yet ended. */
export function getScheduleStatus(
  intervals: readonly BlockingInterval[],
  now: Date,
): BlockerStatus {
  const [interval] = intervals;
  if (!interval) return { state: 'no_intervals' };
  return hasStarted(interval, now)
    ? { state: 'locked', unlockTimeText: interval.unlockTimeText }
    : { state: 'scheduled', date: interval.date, startMin: interval.startMin };
}

/** The watcher holds a wake lock, so it runs only during a lock and shortly before one. */
export function isWatcherNeeded(status: BlockerStatus, now: Date): boolean {
  if (status.state !== 'scheduled') return status.state === 'locked';
  return toLocalDateTime(status.date, status.startMin) <= addMinutes(now, WATCHER_LEAD_MINUTES);
}
