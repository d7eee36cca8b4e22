import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TASK_COLORS } from '@/lib/tasks/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme';

import { ChipRow } from './Chip';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  return (
    <ChipRow>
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
