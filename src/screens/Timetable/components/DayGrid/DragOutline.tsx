import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { doRangesOverlap } from '@/lib/schedule/overlap';
import type { ScheduledBlock } from '@/lib/schedule/types';
import { applyOpacity, RADIUS, useTheme } from '@/theme';

import { BLOCK_COLUMN, getBlockFrame } from '../../geometry';
import type { BlockDrag } from '../../hooks/useBlockDrag';

interface DragOutlineProps {
  drag: BlockDrag;
  blocks: ScheduledBlock[];
}

/** Shows a block that is being created, and tints any dragged range that overlaps another block. */
export function DragOutline({ drag, blocks }: DragOutlineProps): ReactNode {
  const { colors } = useTheme();
  const { range, occurrenceId } = drag;
  const freeColors = {
    borderColor: colors.primary,
    backgroundColor: applyOpacity(colors.primary, 0.2),
  };
  const overlapColors = {
    borderColor: colors.error,
    backgroundColor: applyOpacity(colors.error, 0.3),
  };
  const blockRanges = blocks.map(({ id, startMin, endMin }) => ({ id, startMin, endMin }));

  const outlineStyle = useAnimatedStyle(() => {
    const draggedRange = range.get();
    const draggedId = occurrenceId.get();
    if (!draggedRange) return { opacity: 0 };
    const hasOverlap = blockRanges.some(
      (block) => block.id !== draggedId && doRangesOverlap(block, draggedRange),
    );
    if (draggedId !== null && !hasOverlap) return { opacity: 0 };
    const { top, height } = getBlockFrame(draggedRange);
    return {
      opacity: 1,
      height,
      transform: [{ translateY: top }],
      ...(hasOverlap ? overlapColors : freeColors),
    };
  });

  return <Animated.View style={[styles.outline, outlineStyle]} />;
}

const styles = StyleSheet.create({
  outline: {
    ...BLOCK_COLUMN,
    top: 0,
    zIndex: 2,
    borderWidth: 2,
    borderRadius: RADIUS.block,
    pointerEvents: 'none',
  },
});
