import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useTabBarInset } from '@/components/TabBar';
import { doRangesOverlap } from '@/lib/schedule/overlap';
import type { ScheduledBlock } from '@/lib/schedule/types';
import { useAppSelector } from '@/store/hooks';

import { GRID_PADDING } from '../../geometry';
import { useBlockDrag } from '../../hooks/useBlockDrag';
import { useGridScroll } from '../../hooks/useGridScroll';
import { useMoveBlock } from '../../hooks/useMoveBlock';
import { useRenderedRange } from '../../hooks/useRenderedRange';
import { useSelectionScroll } from '../../hooks/useSelectionScroll';
import type { TimetableDay } from '../../types';
import { StaticBlock } from '../Block';
import { DraggableBlock } from '../Block/DraggableBlock';
import { PastBlock } from '../Block/PastBlock';
import { DragFeedback } from './DragFeedback';
import { DragOutline } from './DragOutline';
import { EmptyDayCard } from './EmptyDayCard';
import { GridBackground } from './GridBackground';
import { HourLines } from './HourLines';
import { NowLine } from './NowLine';

interface DayGridProps {
  day: TimetableDay;
  /** The height that floating controls cover above the tab bar. */
  controlsHeight: number;
}

export function DayGrid({ day, controlsHeight }: DayGridProps): ReactNode {
  const { handleScroll, handleLayout, ...scrollState } = useGridScroll(day);
  const { scrollRef, scrollOffset, visibleHeight } = scrollState;
  const drag = useBlockDrag(scrollRef, scrollOffset);
  const [scrollGesture] = useState(() => Gesture.Native());
  const moveBlock = useMoveBlock();
  const selectedId = useAppSelector((state) => state.timetable.selectedOccurrenceId);
  const selectedBlock = day.blocks.find((block) => block.id === selectedId);
  useSelectionScroll(selectedBlock, controlsHeight, scrollState);
  const paddingBottom = useTabBarInset() + controlsHeight + GRID_PADDING;
  const renderedRange = useRenderedRange(day);
  // Gestures and their feedback are costly to set up and draw nothing, so they follow the blocks.
  const deferredDay = useDeferredValue<TimetableDay | null>(day, null);

  function renderBlock(block: ScheduledBlock, index: number): ReactNode {
    if (!doRangesOverlap(block, renderedRange)) return null;
    const props = { block, moveBlock, scrollOffset };
    if (block.id !== selectedId || block.status === 'done') {
      // Keyed by index, the views of one date's blocks are reused for the next date's.
      return <StaticBlock key={index} {...props} />;
    }
    if (day.isPast) return <PastBlock key={block.id} {...props} scrollGesture={scrollGesture} />;
    return <DraggableBlock key={block.id} {...props} scrollGesture={scrollGesture} drag={drag} />;
  }

  return (
    <View style={styles.viewport} onLayout={handleLayout}>
      <GestureDetector gesture={scrollGesture} touchAction="pan-y">
        <Animated.ScrollView
          ref={scrollRef}
          tabIndex={0}
          onScroll={handleScroll}
          scrollEventThrottle={16}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ paddingTop: GRID_PADDING, paddingBottom }}
        >
          <View>
            <HourLines isToday={day.isToday} />
            {deferredDay && <GridBackground day={deferredDay} drag={drag} />}
            {day.isToday && <NowLine />}
            {day.blocks.map(renderBlock)}
            {deferredDay && <DragOutline drag={drag} blocks={deferredDay.blocks} />}
          </View>
        </Animated.ScrollView>
      </GestureDetector>
      {day.isLoaded && day.blocks.length === 0 && !day.isDayOff && (
        <EmptyDayCard isPast={day.isPast} drag={drag} visibleHeight={visibleHeight} />
      )}
      {deferredDay && <DragFeedback drag={drag} {...scrollState} />}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
