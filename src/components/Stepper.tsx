import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LARGE_FONT_SCALE, MIN_TOUCH_SIZE } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StepperProps {
  /** The accessible name of the value, such as "Start time". */
  label: string;
  value: number;
  valueText: string;
  limits: { min: number; max: number; step: number };
  onChange: (value: number) => void;
  onValuePress?: () => void;
}

export function Stepper({
  label,
  value,
  valueText,
  limits,
  onChange,
  onValuePress,
}: StepperProps): ReactNode {
  const isFontLarge = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const valueElement = (
    <Text
      variant="bodyStrong"
      isCentered
      accessibilityLiveRegion="polite"
      maxFontSizeMultiplier={1.3}
      style={styles.valueText}
    >
      {valueText}
    </Text>
  );

  return (
    <View style={[styles.stepper, isFontLarge && styles.fullWidthStepper]}>
      <IconButton
        icon={Minus}
        variant="tonal"
        label={`Decrease ${label.toLowerCase()}`}
        disabled={value <= limits.min}
        onPress={() => onChange(value - limits.step)}
      />
      {onValuePress ? (
        <Touchable
          aria-label={`${label}, ${valueText}`}
          onPress={onValuePress}
          style={styles.value}
        >
          {valueElement}
        </Touchable>
      ) : (
        <View style={styles.value}>{valueElement}</View>
      )}
      <IconButton
        icon={Plus}
        variant="tonal"
        label={`Increase ${label.toLowerCase()}`}
        disabled={value >= limits.max}
        onPress={() => onChange(value + limits.step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -4 },
  // In a `ListRow`, this moves the stepper below its label.
  fullWidthStepper: { width: '100%', justifyContent: 'space-between', paddingBottom: 6 },
  value: {
    justifyContent: 'center',
    minWidth: 78,
    paddingHorizontal: 6,
    minHeight: MIN_TOUCH_SIZE,
  },
  valueText: { fontSize: 16, fontVariant: ['tabular-nums'] },
});
