import Coffee from 'lucide-react-native/icons/coffee';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStyleHook, RADIUS, TRANSITION_DURATION_MS } from '@/theme';

import { BLOCK_COLUMN } from '../../geometry';
import type { BlockDrag } from '../../hooks/useBlockDrag';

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

/** Floats above the grid, lets touches through and fades during a drag. */
export function EmptyDayCard({ isPast, drag }: { isPast: boolean; drag: BlockDrag }): ReactNode {
  const styles = useStyles();
  const { icon, title, message } = isPast ? PAST_CONTENT : EDITABLE_CONTENT;
  const { isActive } = drag;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isActive.get() ? 0 : 1, { duration: TRANSITION_DURATION_MS }),
  }));

  return (
    <Animated.View style={[styles.card, fadeStyle]}>
      <Icon icon={icon} color="primary" size={28} />
      <Text variant="titleSmall" isCentered maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" isCentered maxFontSizeMultiplier={1.4}>
        {message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    ...BLOCK_COLUMN,
    top: '36%',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 18,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: RADIUS.block,
    backgroundColor: colors.primaryContainer,
    pointerEvents: 'none',
  },
}));
