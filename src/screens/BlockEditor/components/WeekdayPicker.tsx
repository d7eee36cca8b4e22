import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatWeekday } from '@/lib/date/format';
import { listWeekdays } from '@/lib/date/localDate';
import { useSetting } from '@/store/hooks';
import { createStyleHook, MIN_TOUCH_SIZE, RADIUS } from '@/theme';

interface WeekdayPickerProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  const weekdays = listWeekdays(useSetting('weekStart'));

  return (
    <View style={styles.row}>
      {weekdays.map((weekday) => {
        const isSelected = value.includes(weekday);
        const name = formatWeekday(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(xor(value, [weekday]))}
            style={styles.target}
          >
            <View style={[styles.circle, isSelected && styles.selectedCircle]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={1.4}
              >
                {name.charAt(0)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', marginHorizontal: -4 },
  target: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '88%',
    maxWidth: 40,
    aspectRatio: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  selectedCircle: { backgroundColor: colors.primary },
}));
