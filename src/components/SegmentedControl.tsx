import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, MIN_TOUCH_SIZE, RADIUS } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.indicator} />}
            <Text variant="captionStrong" color={isSelected ? 'onSurface' : 'onSurfaceVariant'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
  },
  indicator: {
    position: 'absolute',
    inset: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.raisedSurface,
    boxShadow: shadows.control,
  },
}));
