import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { BLOCK_CONTENT_MAX_HEIGHT, GRID_PADDING } from '../../geometry';

type StickyViewProps = PropsWithChildren<{
  blockFrame: { top: number; height: number };
  scrollOffset: SharedValue<number>;
  style: StyleProp<ViewStyle>;
}>;

function TranslatedView({ blockFrame, scrollOffset, style, children }: StickyViewProps): ReactNode {
  const translationStyle = useAnimatedStyle(() => {
    const hiddenHeight = scrollOffset.get() - GRID_PADDING - blockFrame.top;
    const translateY = clamp(hiddenHeight, 0, blockFrame.height - BLOCK_CONTENT_MAX_HEIGHT);
    return { transform: [{ translateY }] };
  });
  return <Animated.View style={[style, translationStyle]}>{children}</Animated.View>;
}

/** Keeps `children` in view while the top of a long block is scrolled away. */
export function StickyView(props: StickyViewProps): ReactNode {
  if (props.blockFrame.height > BLOCK_CONTENT_MAX_HEIGHT) return <TranslatedView {...props} />;
  return <View style={props.style}>{props.children}</View>;
}
