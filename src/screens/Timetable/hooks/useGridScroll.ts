import { useIsFocused } from 'expo-router';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { useTabBarInset } from '@/components/TabBar';
import { getMinuteOfDay, MINUTES_PER_HOUR } from '@/lib/date/localTime';
import { useAppSelector, useNow } from '@/store/hooks';

import { GRID_PADDING, HOUR_HEIGHT, MINUTE_HEIGHT } from '../geometry';
import type { TimetableDay } from '../types';

const EMPTY_DAY_START_MIN = 8 * MINUTES_PER_HOUR;
/** The least space above a revealed minute, as a fraction of the window's height. */
const REVEAL_MARGIN_RATIO = 0.16;
/** A longer gap between two refreshes means that the app was reopened. */
const REOPEN_GAP_MS = 15 * 60_000;

export interface GridScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  /** The height of the viewport above the tab bar. */
  visibleHeight: number;
  handleScroll: ScrollHandlerProcessed;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Opens today at the now-line and another day at its first block, and reveals a new block. */
export function useGridScroll(day: TimetableDay): GridScroll {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const tabBarInset = useTabBarInset();
  const [visibleHeight, setVisibleHeight] = useState(0);
  const now = useNow();
  const revealRequest = useAppSelector((state) => state.timetable.revealRequest);
  const revealMargin = useWindowDimensions().height * REVEAL_MARGIN_RATIO;
  const isReady = useIsFocused() && day.isLoaded;
  const hasLayout = visibleHeight > 0;
  const lastShown = useRef({ date: '', now, revealRequest });

  const updateScrollPosition = useEffectEvent(() => {
    const previous = lastShown.current;
    // The scroll for the first frame is repeated after layout, in case the view clamped it.
    if (hasLayout) lastShown.current = { date: day.date, now, revealRequest };
    const wasReopened = Math.abs(now.getTime() - previous.now.getTime()) > REOPEN_GAP_MS;

    function scrollToMinute(minute: number, topMargin: number): void {
      // Starting at a whole hour keeps the top label uncut.
      const hour = Math.floor((minute * MINUTE_HEIGHT - topMargin + GRID_PADDING) / HOUR_HEIGHT);
      scrollRef.current?.scrollTo({ y: Math.max(0, hour) * HOUR_HEIGHT, animated: false });
    }

    if (revealRequest && revealRequest !== previous.revealRequest) {
      const viewportY = revealRequest.minute * MINUTE_HEIGHT - scrollOffset.get();
      const isVisible = viewportY >= 0 && viewportY <= visibleHeight - HOUR_HEIGHT;
      if (!isVisible) scrollToMinute(revealRequest.minute, revealMargin);
    } else if (day.isToday && (day.date !== previous.date || wasReopened)) {
      scrollToMinute(getMinuteOfDay(now), revealMargin);
    } else if (day.date !== previous.date) {
      scrollToMinute(day.blocks[0]?.startMin ?? EMPTY_DAY_START_MIN, 0);
    }
  });

  useLayoutEffect(() => {
    if (isReady) updateScrollPosition();
  }, [isReady, hasLayout, day.date, now, revealRequest]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen reports a height of 0.
    if (nativeEvent.layout.height > 0) setVisibleHeight(nativeEvent.layout.height - tabBarInset);
  }

  return { scrollRef, scrollOffset, visibleHeight, handleScroll, handleLayout };
}
