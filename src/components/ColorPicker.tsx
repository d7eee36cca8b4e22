import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { TASK_COLORS } from '@/lib/tasks/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme';

import { ChipRow } from './Chip';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The number of swatches that fit on the narrowest phone. */
const VISIBLE_SWATCH_COUNT = 6;

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const isSelectionAtEnd =
    TASK_COLORS.findIndex(({ hex }) => hex === value) >= VISIBLE_SWATCH_COUNT;

  useEffect(() => {
    const x = isSelectionAtEnd ? TASK_COLORS.length * MIN_TOUCH_SIZE : 0;
    if (isLaidOut) scrollRef.current?.scrollTo({ x });
  }, [isLaidOut, isSelectionAtEnd]);

  return (
    <ChipRow ref={scrollRef} onContentSizeChange={() => setIsLaidOut(true)}>
      <View role="radiogroup" aria-label="Colour" style={styles.group}>
        {TASK_COLORS.map(({ name, hex }) => (
          <Touchable
            key={hex}
            role="radio"
            aria-label={name}
            aria-checked={hex === value}
            onPress={() => onChange(hex)}
            style={[styles.target, hex === value && { borderWidth: 2, borderColor: hex }]}
          >
            <View style={[styles.swatch, { backgroundColor: hex }]}>
              {hex === value && <Icon icon={Check} color="onTaskColor" size={16} />}
            </View>
          </Touchable>
        ))}
      </View>
    </ChipRow>
  );
}

const CIRCLE = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADIUS.pill,
} as const;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 1 },
  target: { ...CIRCLE, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  swatch: { ...CIRCLE, width: 34, height: 34 },
});
