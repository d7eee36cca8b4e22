import { useDeferredValue } from 'react';

import {
  getMinuteOfDay,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  type TimeRange,
} from '@/lib/date/localTime';
import { useNow } from '@/store/hooks';

import type { TimetableDay } from '../types';

/** The time that fits above the tab bar on a tall phone. */
const VIEWPORT_MINUTES = 7 * MINUTES_PER_HOUR;

/**
 * Returns the times whose blocks are rendered: in a day's first frame, only those that
 * `useGridScroll` can bring into view; afterwards, the whole day.
 */
export function useRenderedRange({ date, blocks, isLoaded, isToday }: TimetableDay): TimeRange {
  const nowMin = getMinuteOfDay(useNow());
  const renderedDate = useDeferredValue(isLoaded ? date : null, null);

  if (renderedDate === date) return { startMin: 0, endMin: MINUTES_PER_DAY };
  const anchorMin = isToday ? nowMin : (blocks[0]?.startMin ?? 0);
  return { startMin: anchorMin - VIEWPORT_MINUTES, endMin: anchorMin + VIEWPORT_MINUTES };
}
