import type { ComponentProps, ReactNode, RefAttributes } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyleHook, GUTTER, MIN_TOUCH_SIZE, RADIUS } from '@/theme';

import { TaskDot } from './TaskDot';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  dotColor?: string;
  /** When defined, the chip is one option of a single choice. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, dotColor, isSelected }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {dotColor !== undefined && !isSelected && <TaskDot color={dotColor} size={10} />}
        <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'onSurface'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Scrolls chips horizontally, extending through the gutters of its padded parent. */
export function ChipRow(
  props: ComponentProps<typeof ScrollView> & RefAttributes<ScrollView>,
): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
      {...props}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  rowContent: { gap: 8, paddingHorizontal: GUTTER },
}));
