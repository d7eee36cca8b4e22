import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type NativeGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import type { TimeRange } from '@/lib/date/localTime';
import type { DragMode } from '@/lib/schedule/dragRange';
import { createStyleHook, MIN_TOUCH_SIZE, RADIUS } from '@/theme';

import { BLOCK_COLUMN, DRAG_THRESHOLD, getBlockFrame } from '../../geometry';
import type { BlockDrag } from '../../hooks/useBlockDrag';
import { BlockContent, type BlockProps } from '.';

const HANDLE_SIZE = 14;
/** Most of a handle's target lies outside the block, so a 15-minute block can still be moved. */
const HANDLE_OVERHANG = 34;
const RETURN_SPRING = { duration: 300, dampingRatio: 0.75 };

interface DraggableBlockProps extends BlockProps {
  drag: BlockDrag;
  scrollGesture: NativeGesture;
}

/** The selected block: its body moves it and its two handles resize it. */
export function DraggableBlock({
  block,
  moveBlock,
  drag,
  scrollGesture,
}: DraggableBlockProps): ReactNode {
  const styles = useStyles();
  const { range } = drag;
  const { id, startMin, endMin, color: borderColor } = block;

  // The block stays where it was dropped until its stored times arrive.
  useEffect(() => () => range.set(null), [range, startMin, endMin]);

  const frameStyle = useAnimatedStyle(() => {
    const draggedRange = range.get();
    if (draggedRange) return getBlockFrame(draggedRange);
    const { top, height } = getBlockFrame({ startMin, endMin });
    return { top: withSpring(top, RETURN_SPRING), height: withSpring(height, RETURN_SPRING) };
  });

  function handleDrop(droppedRange: TimeRange): void {
    void moveBlock(block, droppedRange).then((didMove) => {
      if (!didMove) range.set(null);
    });
  }

  function createPan(mode: DragMode): PanGesture {
    const pan = Gesture.Pan().minDistance(DRAG_THRESHOLD).blocksExternalGesture(scrollGesture);
    return drag.attachToPan(pan, { mode, block: { id, startMin, endMin }, onDrop: handleDrop });
  }

  return (
    <Animated.View style={[styles.frame, frameStyle]}>
      <GestureDetector gesture={createPan('move')}>
        <View collapsable={false} style={styles.body}>
          <BlockContent block={block} moveBlock={moveBlock} />
        </View>
      </GestureDetector>
      <View style={[styles.border, { borderColor }]} />
      {(['resizeStart', 'resizeEnd'] as const).map((mode) => (
        <GestureDetector key={mode} gesture={createPan(mode)}>
          <View collapsable={false} style={[styles.handleTarget, styles[mode]]}>
            <View style={[styles.handle, { borderColor }]} />
          </View>
        </GestureDetector>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  frame: {
    ...BLOCK_COLUMN,
    zIndex: 1,
    borderRadius: RADIUS.block,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  body: { flex: 1 },
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADIUS.block,
    pointerEvents: 'none',
  },
  handleTarget: {
    position: 'absolute',
    alignItems: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
  resizeStart: { top: -HANDLE_OVERHANG, right: 24, paddingTop: HANDLE_OVERHANG - HANDLE_SIZE / 2 },
  resizeEnd: {
    bottom: -HANDLE_OVERHANG,
    left: 24,
    paddingTop: MIN_TOUCH_SIZE - HANDLE_OVERHANG - HANDLE_SIZE / 2,
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
