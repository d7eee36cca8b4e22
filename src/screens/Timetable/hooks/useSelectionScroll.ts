import { useEffect, useEffectEvent } from 'react';

import type { ScheduledBlock } from '@/lib/schedule/types';

import {
  FLOATING_CONTROLS_HEIGHT,
  GRID_TOP_PADDING,
  HOUR_HEIGHT,
  MINUTE_HEIGHT,
} from '../geometry';
import type { ScrollState } from './useEdgeScroll';

const REVEALED_HEIGHT = 1.5 * HOUR_HEIGHT;

/** Scrolls a newly selected block into view when the action bar covers all of it. */
export function useSelectionScroll(
  selectedBlock: ScheduledBlock | undefined,
  { scrollRef, scrollOffset, visibleHeight }: ScrollState,
): void {
  const revealSelection = useEffectEvent(() => {
    if (!selectedBlock) return;
    const blockY = GRID_TOP_PADDING + selectedBlock.startMin * MINUTE_HEIGHT;
    const uncoveredHeight = visibleHeight - FLOATING_CONTROLS_HEIGHT;
    if (blockY - scrollOffset.get() < uncoveredHeight) return;
    scrollRef.current?.scrollTo({ y: blockY + REVEALED_HEIGHT - uncoveredHeight });
  });

  useEffect(() => revealSelection(), [selectedBlock?.id]);
}
