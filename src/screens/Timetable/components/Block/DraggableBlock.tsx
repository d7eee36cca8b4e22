import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector, type NativeGesture, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { openBlockEditor } from '@/components/navigation';
import type { TimeRange } from '@/lib/date/localTime';
import { SLOT_MINUTES } from '@/lib/schedule/blockInput';
import type { DragMode } from '@/lib/schedule/dragRange';
import { canCheckIn } from '@/lib/schedule/status';
import { useNow } from '@/store/hooks';
import { createStyleHook, MIN_TOUCH_SIZE, RADIUS } from '@/theme';

import { CHECK_IN_BADGE_WIDTH, getBlockFrame } from '../../geometry';
import type { BlockDrag } from '../../hooks/useBlockDrag';
import { BlockContent, type BlockProps } from '.';
import { createSelectionPan, useSelectionStyles } from './selection';

const HANDLE_SIZE = 14;
/** Most of a handle's target lies outside the block, so a 15-minute block can still be moved. */
const HANDLE_OVERHANG = 34;
const RETURN_SPRING = { duration: 300, dampingRatio: 0.75 };

interface DraggableBlockProps extends BlockProps {
  drag: BlockDrag;
  scrollGesture: NativeGesture;
}

/** The selected block: its body moves it and its two handles resize it. */
export function DraggableBlock({ drag, scrollGesture, ...props }: DraggableBlockProps): ReactNode {
  const { block, moveBlock } = props;
  const styles = useStyles();
  const selectionStyles = useSelectionStyles();
  const wouldCoverBadge =
    canCheckIn(block, useNow()) && block.endMin - block.startMin === SLOT_MINUTES;
  const wasLongPressed = useSharedValue(false);
  const { range } = drag;
  const { id, startMin, endMin, color: borderColor } = block;

  // The block stays where it was dropped until its stored times arrive.
  useEffect(() => () => range.set(null), [range, startMin, endMin]);

  // A transform moves the block without a layout pass.
  const frameStyle = useAnimatedStyle(() => {
    const draggedRange = range.get();
    const { top, height } = getBlockFrame(draggedRange ?? { startMin, endMin });
    if (draggedRange) return { height, transform: [{ translateY: top }] };
    return {
      height: withSpring(height, RETURN_SPRING),
      transform: [{ translateY: withSpring(top, RETURN_SPRING) }],
    };
  });

  function handleDrop(droppedRange: TimeRange): void {
    void moveBlock(block, droppedRange).then((didMove) => {
      if (!didMove) range.set(null);
    });
  }

  function createPan(mode: DragMode): PanGesture {
    const pan = createSelectionPan(scrollGesture);
    return drag.attachToPan(pan, { mode, block: { id, startMin, endMin }, onDrop: handleDrop });
  }

  // A long press can still become a drag, so it opens the editor only on release.
  const movePan = createPan('move').onFinalize((_, didDrag) => {
    'worklet';
    if (wasLongPressed.get() && !didDrag) scheduleOnRN(openBlockEditor, id);
    wasLongPressed.set(false);
  });

  return (
    <Animated.View style={[selectionStyles.frame, frameStyle]}>
      <GestureDetector gesture={movePan}>
        <View collapsable={false} style={styles.body}>
          <BlockContent {...props} onLongPress={() => wasLongPressed.set(true)} />
        </View>
      </GestureDetector>
      <View style={[selectionStyles.border, { borderColor }]} />
      {(['resizeStart', 'resizeEnd'] as const).map((mode) => (
        <GestureDetector key={mode} gesture={createPan(mode)}>
          <View
            collapsable={false}
            style={[styles.handleTarget, styles[mode], wouldCoverBadge && styles.besideBadge]}
          >
            <View style={[styles.handle, { borderColor }]} />
          </View>
        </GestureDetector>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  body: { flex: 1 },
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
  besideBadge: { marginRight: CHECK_IN_BADGE_WIDTH },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
