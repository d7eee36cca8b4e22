import { minutesInDay } from 'date-fns/constants';
import uniqBy from 'lodash/uniqBy';

import type { BlockingInterval } from '../../Blocker';

/** iOS refuses to monitor more activities for one app. */
const MAX_ACTIVITY_COUNT = 20;
const NOON_MIN = 720;
/** An activity cannot end at 24:00, and 23:45 to 23:59 is below iOS's minimum of 15 minutes. */
const AFTER_MIDNIGHT_MIN = 1;

/** A daily time range at whose start and end iOS launches the monitor extension. */
interface DeviceActivity {
  name: string;
  startMin: number;
  endMin: number;
}

function buildActivity(startMin: number, endMin: number): DeviceActivity {
  return {
    name: `${startMin}-${endMin}`,
    startMin,
    endMin: endMin === minutesInDay ? AFTER_MIDNIGHT_MIN : endMin,
  };
}

function listRequiredActivities({ startMin, endMin }: BlockingInterval): DeviceActivity[] {
  // As one activity, a whole day would be 00:00 to 00:01, which iOS reads as one minute.
  return endMin - startMin === minutesInDay
    ? [buildActivity(startMin, NOON_MIN), buildActivity(NOON_MIN, endMin)]
    : [buildActivity(startMin, endMin)];
}

/** Returns the distinct activities of the soonest of the chronological `intervals`. */
export function selectActivities(intervals: BlockingInterval[]): DeviceActivity[] {
  return uniqBy(intervals.flatMap(listRequiredActivities), 'name').slice(0, MAX_ACTIVITY_COUNT);
}

/** Returns the intervals that `activityNames` start and end. Any other could stay locked. */
export function filterMonitoredIntervals(
  intervals: BlockingInterval[],
  activityNames: string[],
): BlockingInterval[] {
  return intervals.filter((interval) =>
    listRequiredActivities(interval).every(({ name }) => activityNames.includes(name)),
  );
}
