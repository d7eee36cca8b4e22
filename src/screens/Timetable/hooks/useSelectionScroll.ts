import { useEffect, useEffectEvent } from 'react';

import type { ScheduledBlock } from '@/lib/schedule/types';

import { getBlockFrame, GRID_PADDING, HOUR_HEIGHT } from '../geometry';
import type { ScrollState } from './useEdgeScroll';

/** The part that is revealed of a block that does not fit above the action bar. */
const PARTIAL_REVEAL_HEIGHT = 1.5 * HOUR_HEIGHT;
/** The space that a resize handle needs beyond its block's edge. */
const HANDLE_MARGIN = 16;

/** Scrolls a newly selected block, or the start of a long one, clear of the action bar. */
export function useSelectionScroll(
  selectedBlock: ScheduledBlock | undefined,
  controlsHeight: number,
  { scrollRef, scrollOffset, visibleHeight }: ScrollState,
): void {
  const revealSelection = useEffectEvent(() => {
    if (!selectedBlock) return;
    const { top, height } = getBlockFrame(selectedBlock);
    const uncoveredHeight = visibleHeight - controlsHeight;
    const fullHeight = height + 2 * HANDLE_MARGIN;
    const revealedHeight =
      fullHeight <= uncoveredHeight ? fullHeight : Math.min(PARTIAL_REVEAL_HEIGHT, uncoveredHeight);
    const y = GRID_PADDING + top - HANDLE_MARGIN + revealedHeight - uncoveredHeight;
    if (y > scrollOffset.get()) scrollRef.current?.scrollTo({ y });
  });

  useEffect(() => revealSelection(), [selectedBlock?.id, controlsHeight]);
}
