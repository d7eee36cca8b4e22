import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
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

interface Snap {
  range: TimeRange;
  pointerY: number;
}

function EdgeScroller({ drag, ...scrollState }: DragFeedbackProps): null {
  useEdgeScroll(drag.pointer, scrollState);
  return null;
}

/**
 * During a drag: the times above the pointer, a haptic tick for each snap, and edge scrolling. It is
 * the only component that renders then, once for each snap, and nothing is redrawn between snaps.
 */
export function DragFeedback(props: DragFeedbackProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const clockFormat = useSetting('clockFormat');
  const { isActive, range, pointer } = props.drag;
  const [snap, setSnap] = useState<Snap | null>(null);

  function handleSnap(nextSnap: Snap | null): void {
    if (nextSnap) haptics.playFeedback('selection');
    setSnap(nextSnap);
  }

  useAnimatedReaction(
    () => (isActive.get() ? range.get() : null),
    (currentRange, previousRange) => {
      if (currentRange === previousRange) return;
      scheduleOnRN(handleSnap, currentRange && { range: currentRange, pointerY: pointer.get().y });
    },
  );

  if (!snap) return null;
  const durationText = formatDuration(snap.range.endMin - snap.range.startMin);
  return (
    <View style={[styles.label, { top: snap.pointerY - LABEL_OFFSET }]}>
      <EdgeScroller {...props} />
      <Text variant="captionStrong" color="inverseOnSurface">
        {`${formatTimeRange(snap.range, clockFormat)} · ${durationText}`}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  label: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.control,
    pointerEvents: 'none',
  },
}));
