import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook, RADIUS, TRANSITION_DURATION_MS } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<ListRowProps, 'children'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one switch control. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TRANSITION_DURATION_MS }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={[rowProps.label, rowProps.description].filter(Boolean).join(', ')}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps}>
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
        </View>
      </ListRow>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.onTaskColor },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
