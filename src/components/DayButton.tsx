import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatDate } from '@/lib/date/format';
import type { LocalDate } from '@/lib/date/localDate';
import { createStyleHook, MIN_TOUCH_SIZE, RADIUS } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface DayButtonProps {
  date: LocalDate;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  isToday: boolean;
  hasBlocks?: boolean;
  disabled?: boolean;
  onPress: (date: LocalDate) => void;
}

/** One cell of the week strip or the calendar. */
export const DayButton = memo(function DayButton({
  date,
  role,
  isSelected,
  isToday,
  hasBlocks = false,
  disabled,
  onPress,
}: DayButtonProps): ReactNode {
  const styles = useStyles();
  const nameParts = [
    formatDate(date, 'longWithYear'),
    isToday && 'today',
    hasBlocks && 'has blocks',
  ];

  return (
    <Touchable
      role={role}
      aria-label={nameParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <View
        style={[styles.circle, isToday && styles.todayCircle, isSelected && styles.selectedCircle]}
      >
        <Text
          variant="bodyStrong"
          color={isSelected ? 'onPrimary' : 'onSurface'}
          maxFontSizeMultiplier={1.4}
        >
          {formatDate(date, 'day')}
        </Text>
      </View>
      {hasBlocks && !isSelected && <View style={styles.marker} />}
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', height: MIN_TOUCH_SIZE },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 38,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  todayCircle: { backgroundColor: colors.primaryContainer },
  selectedCircle: { backgroundColor: colors.primary },
  marker: {
    position: 'absolute',
    bottom: 6,
    width: 4,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
