import { type ClockFormat, formatTime } from '@/lib/date/format';
import { getMinuteOfDay } from '@/lib/date/localTime';
import { getCheckInDeadline } from '@/lib/schedule/status';
import type { BlockOccurrence } from '@/lib/schedule/types';

export function formatDeadline(occurrence: BlockOccurrence, clockFormat: ClockFormat): string {
  return formatTime(getMinuteOfDay(getCheckInDeadline(occurrence)), clockFormat);
}
