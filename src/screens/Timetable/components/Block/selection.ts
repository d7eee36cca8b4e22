import { Gesture, type NativeGesture, type PanGesture } from 'react-native-gesture-handler';

import { createStyleHook, RADIUS } from '@/theme';

import { BLOCK_COLUMN, DRAG_THRESHOLD } from '../../geometry';

/** A selected block takes a drag at once, without a hold, instead of scrolling the grid. */
export function createSelectionPan(scrollGesture: NativeGesture): PanGesture {
  return Gesture.Pan().minDistance(DRAG_THRESHOLD).blocksExternalGesture(scrollGesture);
}

export const useSelectionStyles = createStyleHook(({ colors, shadows }) => ({
  frame: {
    ...BLOCK_COLUMN,
    top: 0,
    zIndex: 1,
    borderRadius: RADIUS.block,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADIUS.block,
    pointerEvents: 'none',
  },
}));
