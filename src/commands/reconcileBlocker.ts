import dropWhile from 'lodash/dropWhile';
import isEqual from 'lodash/isEqual';

import { buildBlockingIntervals } from '@/lib/blocking/intervals';
import { listBlockingOccurrences } from '@/lib/blocking/sql';
import { findInactiveStatus, getScheduleStatus } from '@/lib/blocking/status';
import type { BlockerSchedule, BlockerStatus } from '@/lib/blocking/types';
import { toLocalDate } from '@/lib/date/localDate';
import { hasEnded } from '@/lib/schedule/status';
import type { Settings } from '@/lib/settings';
import type { Services } from '@/services';

interface BlockerState {
  schedule: BlockerSchedule;
  status: BlockerStatus;
}

const EMPTY_SCHEDULE: BlockerSchedule = { tokens: [], intervals: [] };

async function readExpectedState(
  { blocker, clock, database }: Services,
  settings: Settings,
): Promise<BlockerState> {
  const inactiveStatus = findInactiveStatus(settings, await blocker.hasPermission());
  if (inactiveStatus) return { schedule: EMPTY_SCHEDULE, status: inactiveStatus };

  const now = clock.getNow();
  const occurrences = await database.runExclusive((executor) =>
    listBlockingOccurrences(executor, toLocalDate(now)),
  );
  const allIntervals = buildBlockingIntervals(occurrences, settings.clockFormat);
  const intervals = dropWhile(allIntervals, (interval) => hasEnded(interval, now));
  return {
    schedule: { tokens: settings.blockedAppTokens, intervals },
    status: getScheduleStatus(intervals, now),
  };
}

/**
 * Makes the blocker match the timetable, `settings` and the clock. The schedule is not sent again
 * if it equals `appliedSchedule`, the result of the previous call.
 */
export async function reconcileBlocker(
  services: Services,
  settings: Settings,
  appliedSchedule: BlockerSchedule | null,
): Promise<BlockerState> {
  const { blocker } = services;
  if (!blocker.isSupported()) return { schedule: EMPTY_SCHEDULE, status: { state: 'unsupported' } };

  try {
    const { schedule, status } = await readExpectedState(services, settings);
    if (!isEqual(schedule, appliedSchedule)) {
      await blocker.setSchedule(schedule.tokens, schedule.intervals);
    }
    await blocker.setActive(schedule.tokens, status.state === 'locked');
    return { schedule, status };
  } catch (error) {
    // Native code may hold an outdated schedule, and a lock must not outlive its block.
    await blocker.setActive(settings.blockedAppTokens, false);
    throw error;
  }
}
