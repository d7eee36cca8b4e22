import { type ClockFormat, formatTime } from '@/lib/date/format';
import { getMinuteOfDay } from '@/lib/date/localTime';

import { getCheckInDeadline } from './status';
import type { BlockOccurrence } from './types';

export function formatCheckInDeadline(
  occurrence: BlockOccurrence,
  clockFormat: ClockFormat,
): string {
  return formatTime(getMinuteOfDay(getCheckInDeadline(occurrence)), clockFormat);
}
