import keyBy from 'lodash/keyBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import type { DateRange } from '@/lib/date/localDate';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/date/localTime';
import type { SqlExecutor } from '@/services/Database';

import {
  countMissedOccurrences,
  findFirstCheckInDate,
  listHourTotals,
  listTopStreaks,
} from './sql';
import type { WindowStatistics } from './types';

export async function getWindowStatistics(
  executor: SqlExecutor,
  range: DateRange,
): Promise<WindowStatistics> {
  const hourTotals = await listHourTotals(executor, range);
  const totalsByHour = keyBy(hourTotals, 'hour');

  return {
    range,
    doneCount: sumBy(hourTotals, 'checkInCount'),
    missedCount: await countMissedOccurrences(executor, range),
    totalMinutes: sumBy(hourTotals, 'minutes'),
    minutesByHour: times(
      MINUTES_PER_DAY / MINUTES_PER_HOUR,
      (hour) => totalsByHour[hour]?.minutes ?? 0,
    ),
    topStreaks: await listTopStreaks(executor, range),
    firstCheckInDate: await findFirstCheckInDate(executor),
  };
}
