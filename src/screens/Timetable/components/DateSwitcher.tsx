import CalendarIcon from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Calendar } from '@/components/Calendar';
import { DayButton } from '@/components/DayButton';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { WeekdayInitials } from '@/components/WeekdayInitials';
import { formatDate, isSameYear } from '@/lib/date/format';
import { addDays, type DateRange, listDates, type LocalDate } from '@/lib/date/localDate';
import type { ScheduledBlock } from '@/lib/schedule/types';
import { useToday } from '@/store/hooks';
import { createStyleHook, MIN_TOUCH_SIZE } from '@/theme';

interface DateSwitcherProps {
  date: LocalDate;
  weekRange: DateRange;
  weekBlocks?: ScheduledBlock[];
  onSelectDate: (date: LocalDate) => void;
}

export function DateSwitcher({
  date,
  weekRange,
  weekBlocks,
  onSelectDate,
}: DateSwitcherProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dateText = formatDate(date, isSameYear(date, today) ? 'long' : 'longWithYear');

  function selectCalendarDate(calendarDate: LocalDate): void {
    setIsCalendarOpen(false);
    onSelectDate(calendarDate);
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label="Previous day"
          onPress={() => onSelectDate(addDays(date, -1))}
        />
        <Touchable
          aria-label={`Calendar, ${dateText}`}
          onPress={() => setIsCalendarOpen(true)}
          style={styles.dateButton}
        >
          <Icon icon={CalendarIcon} color="primary" size={18} />
          <Text
            variant="bodyMedium"
            color="onSurfaceVariant"
            isCentered
            maxFontSizeMultiplier={1.4}
            style={styles.dateText}
          >
            {dateText}
          </Text>
        </Touchable>
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label="Next day"
          onPress={() => onSelectDate(addDays(date, 1))}
        />
      </View>
      <WeekdayInitials />
      <View role="radiogroup" aria-label="Week" style={styles.row}>
        {listDates(weekRange).map((weekDate, columnIndex) => (
          <DayButton
            key={columnIndex}
            role="radio"
            date={weekDate}
            isSelected={weekDate === date}
            isToday={weekDate === today}
            hasBlocks={weekBlocks?.some((block) => block.date === weekDate)}
            onPress={onSelectDate}
          />
        ))}
      </View>
      {isCalendarOpen && (
        <Sheet title="Go to a day" onClose={() => setIsCalendarOpen(false)}>
          <Calendar
            initialDate={date}
            isDateSelected={(calendarDate) => calendarDate === date}
            onDatePress={selectCalendarDate}
          />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: {
    marginTop: -6,
    paddingHorizontal: 6,
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  dateButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
  },
  dateText: { flexShrink: 1 },
}));
