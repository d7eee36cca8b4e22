import times from 'lodash/times';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook, MIN_TOUCH_SIZE, RADIUS, TRANSITION_DURATION_MS } from '@/theme';

const DOT_SIZE = 7;
const SELECTED_DOT_WIDTH = 22;

function Dot({ isSelected }: { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isSelected ? SELECTED_DOT_WIDTH : DOT_SIZE, {
      duration: TRANSITION_DURATION_MS,
    }),
  }));
  return <Animated.View style={[styles.dot, isSelected && styles.selectedDot, widthStyle]} />;
}

interface PageDotsProps {
  count: number;
  selectedIndex: number;
}

export function PageDots({ count, selectedIndex }: PageDotsProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${selectedIndex + 1} of ${count}`}
      style={styles.row}
    >
      {times(count, (index) => (
        <Dot key={index} isSelected={index === selectedIndex} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // As tall as the text button that replaces it, so the panels above do not move.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    height: MIN_TOUCH_SIZE,
  },
  dot: { height: DOT_SIZE, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  selectedDot: { backgroundColor: colors.primary },
}));
