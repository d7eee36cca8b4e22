import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Sheet, type SheetProps } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatTime } from '@/lib/date/format';
import { MINUTES_PER_HOUR } from '@/lib/date/localTime';
import { SLOT_MINUTES } from '@/lib/schedule/blockInput';
import { useSetting } from '@/store/hooks';
import { createStyleHook, RADIUS } from '@/theme';

const ROW_HEIGHT = 50;
const ROW_COUNT_ABOVE_SELECTION = 2.5;

interface TimeSheetProps extends SheetProps {
  value: number;
  limits: { min: number; max: number };
  /** The list starts at this minute's hour and wraps round at midnight. */
  firstListedMin: number;
  onChange: (minute: number) => void;
}

/** Lists every slot within `limits`, one hour to a row, and opens at `value`. */
export function TimeSheet({
  title,
  value,
  limits,
  firstListedMin,
  onChange,
  onClose,
}: TimeSheetProps): ReactNode {
  const styles = useStyles();
  const clockFormat = useSetting('clockFormat');
  const scrollRef = useRef<ScrollView>(null);
  const hourRows = chunk(range(0, limits.max + 1, SLOT_MINUTES), MINUTES_PER_HOUR / SLOT_MINUTES);
  const firstHour = Math.floor(firstListedMin / MINUTES_PER_HOUR);
  const rows = [...hourRows.slice(firstHour), ...hourRows.slice(0, firstHour)];

  function scrollToSelection(): void {
    const rowIndex =
      rows.findIndex((minutes) => minutes.includes(value)) - ROW_COUNT_ABOVE_SELECTION;
    scrollRef.current?.scrollTo({ y: Math.max(0, rowIndex * ROW_HEIGHT), animated: false });
  }

  function renderSlot(minute: number): ReactNode {
    if (minute < limits.min) return <View key={minute} style={styles.cell} />;
    const isSelected = minute === value;
    return (
      <Touchable
        key={minute}
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          onChange(minute);
          onClose();
        }}
        style={styles.cell}
      >
        <View style={[styles.option, isSelected && styles.selectedOption]}>
          <Text
            variant={minute % MINUTES_PER_HOUR === 0 ? 'captionStrong' : 'caption'}
            color={isSelected ? 'onPrimary' : 'onSurface'}
            isCentered
            maxFontSizeMultiplier={1.2}
          >
            {formatTime(minute, clockFormat)}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView ref={scrollRef} onContentSizeChange={scrollToSelection} style={styles.list}>
        {rows.map((minutes) => (
          <View key={minutes[0]} style={styles.row}>
            {minutes.map(renderSlot)}
          </View>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { maxHeight: ROW_HEIGHT * 10 },
  row: { flexDirection: 'row' },
  cell: { width: '25%', height: ROW_HEIGHT, padding: 3 },
  option: {
    flex: 1,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADIUS.block,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
