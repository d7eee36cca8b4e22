import { type ClockFormat, formatDate, formatTime, getRelativeDayName } from '@/lib/date/format';
import type { LocalDate } from '@/lib/date/localDate';

import type { BlockerStatus } from './types';

export function formatBlockerStatus(
  status: BlockerStatus,
  today: LocalDate,
  clockFormat: ClockFormat,
): string {
  switch (status.state) {
    case 'unsupported':
    case 'disabled':
      return 'Lock distractions during tasks';
    case 'permission_missing':
      return 'Permission needed';
    case 'no_apps':
      return 'Choose apps to block';
    case 'no_intervals':
      return 'Turn on “Block apps” in a block';
    case 'failed':
      return 'Couldn’t update. Trying again in a minute';
    case 'locked':
      return `Locked until ${status.unlockTimeText}`;
    case 'scheduled': {
      const dayName = getRelativeDayName(status.date, today)?.toLowerCase();
      const timeText = formatTime(status.startMin, clockFormat);
      return `Locks ${dayName ?? formatDate(status.date, 'dayAndMonth')} at ${timeText}`;
    }
  }
}
