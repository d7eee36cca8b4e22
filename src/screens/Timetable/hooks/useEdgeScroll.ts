import { scrollTo, useFrameCallback } from 'react-native-reanimated';

import type { BlockDrag } from './useBlockDrag';
import type { GridScroll } from './useGridScroll';

const EDGE_ZONE_HEIGHT = 40;
const MAX_POINTS_PER_MS = 0.5;

export type ScrollState = Pick<GridScroll, 'scrollRef' | 'scrollOffset' | 'visibleHeight'>;

/** Scrolls the grid while `pointer` is near an edge that it has moved towards. */
export function useEdgeScroll(
  pointer: BlockDrag['pointer'],
  { scrollRef, scrollOffset, visibleHeight }: ScrollState,
): void {
  useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const { y, startY } = pointer.get();
    const topDepth = Math.min(EDGE_ZONE_HEIGHT, startY) - y;
    const bottomDepth = y - Math.max(visibleHeight - EDGE_ZONE_HEIGHT, startY);
    const depth = Math.max(topDepth, bottomDepth);
    if (depth <= 0) return;

    const speed = Math.min(1, depth / EDGE_ZONE_HEIGHT) * MAX_POINTS_PER_MS;
    const distance = speed * (timeSincePreviousFrame ?? 0);
    scrollTo(scrollRef, 0, scrollOffset.get() + (topDepth > 0 ? -distance : distance), false);
  });
}
