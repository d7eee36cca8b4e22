import { MINUTES_PER_DAY, type TimeRange } from '@/lib/date/localTime';

import { SLOT_MINUTES } from './blockInput';

export type DragMode = 'create' | 'move' | 'resizeStart' | 'resizeEnd';

function snapMinute(minute: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, Math.round(minute / SLOT_MINUTES) * SLOT_MINUTES));
}

/**
 * Returns `origin` after a drag of `deltaMinutes`: snapped to slots, at least one slot long and
 * within the day. For `create`, `origin.startMin` is the minute at which the touch began.
 */
export function getDraggedRange(
  mode: DragMode,
  origin: TimeRange,
  deltaMinutes: number,
): TimeRange {
  'worklet';
  const { startMin, endMin } = origin;
  switch (mode) {
    case 'create': {
      const anchorMin = snapMinute(startMin, 0, MINUTES_PER_DAY);
      const pointerMin = snapMinute(startMin + deltaMinutes, 0, MINUTES_PER_DAY);
      const firstMin = Math.min(anchorMin, pointerMin, MINUTES_PER_DAY - SLOT_MINUTES);
      return {
        startMin: firstMin,
        endMin: Math.max(anchorMin, pointerMin, firstMin + SLOT_MINUTES),
      };
    }
    case 'move': {
      const durationMinutes = endMin - startMin;
      const movedStartMin = snapMinute(
        startMin + deltaMinutes,
        0,
        MINUTES_PER_DAY - durationMinutes,
      );
      return { startMin: movedStartMin, endMin: movedStartMin + durationMinutes };
    }
    case 'resizeStart':
      return { startMin: snapMinute(startMin + deltaMinutes, 0, endMin - SLOT_MINUTES), endMin };
    case 'resizeEnd':
      return {
        startMin,
        endMin: snapMinute(endMin + deltaMinutes, startMin + SLOT_MINUTES, MINUTES_PER_DAY),
      };
  }
}
