import Coffee from 'lucide-react-native/icons/coffee';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { useTabBarInset } from '@/components/TabBar';
import { Text } from '@/components/Text';
import { createStyleHook, RADIUS, TRANSITION_DURATION_MS } from '@/theme';

import { BLOCK_COLUMN } from '../../geometry';
import type { BlockDrag } from '../../hooks/useBlockDrag';

const ADD_BUTTON_CLEARANCE = 64;

const EDITABLE_CONTENT = {
  icon: Pointer,
  title: 'Drag to create your first block',
  message: 'Touch a time, hold a moment, then pull down',
};
const PAST_CONTENT = {
  icon: Coffee,
  title: 'Nothing was planned',
  message: 'An unplanned day never breaks a streak',
};

interface EmptyDayCardProps {
  isPast: boolean;
  drag: BlockDrag;
  visibleHeight: number;
}

/** Floats above the grid, lets touches through and fades during a drag. */
export function EmptyDayCard({ isPast, drag, visibleHeight }: EmptyDayCardProps): ReactNode {
  const styles = useStyles();
  const { icon, title, message } = isPast ? PAST_CONTENT : EDITABLE_CONTENT;
  const bottom = useTabBarInset() + Math.max(ADD_BUTTON_CLEARANCE, visibleHeight * 0.25);
  const { isActive } = drag;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isActive.get() ? 0 : 1, { duration: TRANSITION_DURATION_MS }),
  }));

  return (
    <View style={[styles.area, { bottom }]}>
      <Animated.View style={[styles.card, fadeStyle]}>
        <Icon icon={icon} color="primary" size={28} />
        <Text variant="titleSmall" isCentered maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" isCentered maxFontSizeMultiplier={1.4}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  area: { ...BLOCK_COLUMN, pointerEvents: 'none' },
  card: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 18,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: RADIUS.block,
    backgroundColor: colors.primaryContainer,
  },
}));
