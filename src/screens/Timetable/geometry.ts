import { MINUTES_PER_HOUR, type TimeRange } from '@/lib/date/localTime';

export const HOUR_HEIGHT = 88;
export const MINUTE_HEIGHT = HOUR_HEIGHT / MINUTES_PER_HOUR;
export const GRID_PADDING = 16;
export const LABEL_COLUMN_WIDTH = 62;
export const CHECK_IN_BADGE_WIDTH = 98;
export const BLOCK_CONTENT_MAX_HEIGHT = 130;
export const BLOCK_MAX_FONT_SCALE = 1.5;

/** The least space that the grid keeps free for the add button or the action bar. */
export const MIN_CONTROLS_HEIGHT = 120;

/** The movement that starts a drag. A smaller value would cancel long presses. */
export const DRAG_THRESHOLD = 8;

/** Separates blocks that touch. */
const BLOCK_INSET = 1;

export const BLOCK_COLUMN = { position: 'absolute', left: LABEL_COLUMN_WIDTH, right: 12 } as const;

export function getBlockFrame({ startMin, endMin }: TimeRange): { top: number; height: number } {
  'worklet';
  return {
    top: startMin * MINUTE_HEIGHT + BLOCK_INSET,
    height: (endMin - startMin) * MINUTE_HEIGHT - 2 * BLOCK_INSET,
  };
}
