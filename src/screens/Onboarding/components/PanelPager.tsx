import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_CONTENT_WIDTH } from '@/theme';

import { Panel, type PanelContent } from './Panel';

const TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };
const ACTIVATION_DISTANCE = 10;
/** A swipe changes the panel when it would cover this fraction of the width after coasting. */
const SWIPE_THRESHOLD = 0.25;
const COASTING_SECONDS = 0.2;

interface PanelPagerProps {
  panels: readonly PanelContent[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Shows one of `panels`. It swipes horizontally, and scrolls vertically when text is large. */
export function PanelPager({ panels, index, onIndexChange }: PanelPagerProps): ReactNode {
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const scrollViewRef = useRef<ScrollView>(null);
  const fractionalIndex = useSharedValue(index);
  const lastIndex = panels.length - 1;
  const title = panels[index]?.title;

  useEffect(() => {
    fractionalIndex.set(withTiming(index, TIMING));
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [fractionalIndex, index, title]);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      fractionalIndex.set(clamp(index - translationX / width, 0, lastIndex));
    })
    .onEnd(({ translationX, velocityX }) => {
      const distance = -(translationX + velocityX * COASTING_SECONDS) / width;
      const step = Math.abs(distance) < SWIPE_THRESHOLD ? 0 : Math.sign(distance);
      const nextIndex = clamp(index + step, 0, lastIndex);
      fractionalIndex.set(withTiming(nextIndex, TIMING));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -fractionalIndex.get() * width }],
  }));

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.track, { width: width * panels.length }, trackStyle]}>
            {panels.map((panel, panelIndex) => (
              <Panel key={panel.title} {...panel} width={width} isCurrent={panelIndex === index} />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  viewport: { flexGrow: 1, justifyContent: 'center', overflow: 'hidden' },
  track: { flexDirection: 'row' },
});
