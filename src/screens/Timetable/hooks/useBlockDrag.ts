import type {
  GestureUpdateEvent,
  PanGesture,
  PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  measure,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { TimeRange } from '@/lib/date/localTime';
import { type DragMode, getDraggedRange } from '@/lib/schedule/dragRange';

import { MINUTE_HEIGHT } from '../geometry';

interface DragOrigin {
  mode: DragMode;
  range: TimeRange;
  /** The pointer's position plus the scroll offset when the touch began. */
  scrolledY: number;
}

interface DragOptions {
  mode: DragMode;
  /** Omitted for `create`. */
  block?: TimeRange & { id: string };
  onDrop: (range: TimeRange) => void;
}

export interface BlockDrag {
  isActive: SharedValue<boolean>;
  /** The dragged block; null while creating one. */
  occurrenceId: SharedValue<string | null>;
  /** The snapped times. They stay set after a drop, until its handler clears them. */
  range: SharedValue<TimeRange | null>;
  /** The pointer's distance from the top of the grid's viewport: now, and when the drag began. */
  pointer: SharedValue<{ y: number; startY: number }>;
  /** Adds the drag's worklet callbacks to `pan`. */
  attachToPan: (pan: PanGesture, options: DragOptions) => PanGesture;
}

/** Holds the state of the one drag that can be in progress. It runs on the UI thread. */
export function useBlockDrag(
  scrollRef: AnimatedRef<Animated.ScrollView>,
  scrollOffset: SharedValue<number>,
): BlockDrag {
  const isActive = useSharedValue(false);
  const occurrenceId = useSharedValue<string | null>(null);
  const range = useSharedValue<TimeRange | null>(null);
  const pointer = useSharedValue({ y: 0, startY: 0 });
  const origin = useSharedValue<DragOrigin | null>(null);
  const viewportTop = useSharedValue(0);

  function updateRange(): void {
    'worklet';
    const dragOrigin = origin.get();
    if (!isActive.get() || !dragOrigin) return;
    const deltaY = pointer.get().y + scrollOffset.get() - dragOrigin.scrolledY;
    const nextRange = getDraggedRange(dragOrigin.mode, dragOrigin.range, deltaY / MINUTE_HEIGHT);
    const currentRange = range.get();
    if (currentRange?.startMin !== nextRange.startMin || currentRange.endMin !== nextRange.endMin) {
      range.set(nextRange);
    }
  }

  // `translationY` restarts at activation, so movement is measured with `absoluteY`.
  function trackPointer(event: GestureUpdateEvent<PanGestureHandlerEventPayload>): void {
    'worklet';
    pointer.set({ y: event.absoluteY - viewportTop.get(), startY: pointer.get().startY });
    isActive.set(true);
    updateRange();
  }

  useAnimatedReaction(
    () => scrollOffset.get(),
    () => updateRange(),
  );

  function attachToPan(pan: PanGesture, { mode, block, onDrop }: DragOptions): PanGesture {
    return pan
      .maxPointers(1)
      .onBegin((event) => {
        'worklet';
        if (isActive.get()) return;
        viewportTop.set(measure(scrollRef)?.pageY ?? 0);
        const y = event.absoluteY - viewportTop.get();
        const touchedMin = event.y / MINUTE_HEIGHT;
        pointer.set({ y, startY: y });
        occurrenceId.set(block?.id ?? null);
        origin.set({
          mode,
          range: block ?? { startMin: touchedMin, endMin: touchedMin },
          scrolledY: y + scrollOffset.get(),
        });
      })
      .onStart(trackPointer)
      .onUpdate(trackPointer)
      .onEnd((_, didSucceed) => {
        'worklet';
        const droppedRange = range.get();
        isActive.set(false);
        if (didSucceed && droppedRange) scheduleOnRN(onDrop, droppedRange);
        else range.set(null);
      });
  }

  return { isActive, occurrenceId, range, pointer, attachToPan };
}
