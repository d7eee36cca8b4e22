import { type ReactNode, useState } from 'react';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/Text';
import { formatDuration, formatTimeRange } from '@/lib/date/format';
import type { TimeRange } from '@/lib/date/localTime';
import { useServices, useSetting } from '@/store/hooks';
import { createStyleHook, RADIUS } from '@/theme';

import type { BlockDrag } from '../../hooks/useBlockDrag';
import { type ScrollState, useEdgeScroll } from '../../hooks/useEdgeScroll';

const LABEL_OFFSET = 76;

interface DragFeedbackProps extends ScrollState {
  drag: BlockDrag;
}

function ActiveDragFeedback({
  drag,
  range,
  ...scrollState
}: DragFeedbackProps & { range: TimeRange }): ReactNode {
  const styles = useStyles();
  const clockFormat = useSetting('clockFormat');
  const { pointer } = drag;
  useEdgeScroll(pointer, scrollState);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: pointer.get().y - LABEL_OFFSET }],
  }));

  return (
    <Animated.View style={[styles.label, positionStyle]}>
      <Text variant="captionStrong" color="inverseOnSurface">
        {`${formatTimeRange(range, clockFormat)} · ${formatDuration(range.endMin - range.startMin)}`}
      </Text>
    </Animated.View>
  );
}

/**
 * During a drag: the times above the pointer, a haptic tick for each snap, and scrolling near the
 * edges. It is the only component that renders during a drag, once for each snap.
 */
export function DragFeedback(props: DragFeedbackProps): ReactNode {
  const { haptics } = useServices();
  const { isActive, range } = props.drag;
  const [snappedRange, setSnappedRange] = useState<TimeRange | null>(null);

  function handleSnap(nextRange: TimeRange | null): void {
    if (nextRange) haptics.playFeedback('selection');
    setSnappedRange(nextRange);
  }

  useAnimatedReaction(
    () => (isActive.get() ? range.get() : null),
    (currentRange, previousRange) => {
      if (currentRange !== previousRange) scheduleOnRN(handleSnap, currentRange);
    },
  );

  return snappedRange && <ActiveDragFeedback {...props} range={snappedRange} />;
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  label: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.control,
    pointerEvents: 'none',
  },
}));
