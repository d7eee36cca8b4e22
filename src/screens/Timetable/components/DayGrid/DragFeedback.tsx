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

function EdgeScroller({ drag, ...scrollState }: DragFeedbackProps): null {
  useEdgeScroll(drag.pointer, scrollState);
  return null;
}

/** The only component that renders during a drag, once for each snap. */
function SnapFeedback(props: DragFeedbackProps): ReactNode {
  const { haptics } = useServices();
  const clockFormat = useSetting('clockFormat');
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

  if (!snappedRange) return null;
  const durationText = formatDuration(snappedRange.endMin - snappedRange.startMin);
  return (
    <>
      <EdgeScroller {...props} />
      <Text variant="captionStrong" color="inverseOnSurface">
        {`${formatTimeRange(snappedRange, clockFormat)} · ${durationText}`}
      </Text>
    </>
  );
}

/** During a drag: the times above the pointer, a haptic tick for each snap, and edge scrolling. */
export function DragFeedback(props: DragFeedbackProps): ReactNode {
  const styles = useStyles();
  const { isActive, pointer } = props.drag;
  const positionStyle = useAnimatedStyle(() => ({
    opacity: isActive.get() ? 1 : 0,
    transform: [{ translateY: pointer.get().y - LABEL_OFFSET }],
  }));

  return (
    <Animated.View style={[styles.label, positionStyle]}>
      <SnapFeedback {...props} />
    </Animated.View>
  );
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
