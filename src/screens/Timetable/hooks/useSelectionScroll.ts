import { useEffect, useEffectEvent } from 'react';

import type { ScheduledBlock } from '@/lib/schedule/types';

import { getBlockFrame, GRID_PADDING, HOUR_HEIGHT } from '../geometry';
import type { ScrollState } from './useEdgeScroll';

const MAX_REVEALED_HEIGHT = 1.5 * HOUR_HEIGHT;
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
    const startY = GRID_PADDING + top - HANDLE_MARGIN;
    const endY = GRID_PADDING + top + Math.min(height, MAX_REVEALED_HEIGHT) + HANDLE_MARGIN;
    const y = Math.min(startY, endY - (visibleHeight - controlsHeight));
    if (y > scrollOffset.get()) scrollRef.current?.scrollTo({ y });
  });

  useEffect(() => revealSelection(), [selectedBlock?.id, controlsHeight]);
}
