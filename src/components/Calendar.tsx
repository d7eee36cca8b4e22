import chunk from 'lodash/chunk';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatDate } from '@/lib/date/format';
import {
  addDays,
  DAYS_PER_WEEK,
  getMonthStart,
  getWeekRange,
  listDates,
  type LocalDate,
} from '@/lib/date/localDate';
import { useSetting, useToday } from '@/store/hooks';
import { MIN_TOUCH_SIZE } from '@/theme';

import { Card } from './Card';
import { DayButton } from './DayButton';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { WeekdayInitials } from './WeekdayInitials';

/** Six weeks fit any month, so the height is constant. */
const CELL_COUNT = 6 * DAYS_PER_WEEK;

const FUTURE_MONTH_COUNT = 24;
const FULL_MONTH_NAME_MIN_WIDTH = 350;

const BACKWARD_BUTTONS = [
  { label: 'Previous year', icon: ChevronsLeft, monthOffset: -12 },
  { label: 'Previous month', icon: ChevronLeft, monthOffset: -1 },
];
const FORWARD_BUTTONS = [
  { label: 'Next month', icon: ChevronRight, monthOffset: 1 },
  { label: 'Next year', icon: ChevronsRight, monthOffset: 12 },
];

interface CalendarProps {
  /** A date in the month that is displayed first. */
  initialDate: LocalDate;
  isDateSelected: (date: LocalDate) => boolean;
  onDatePress: (date: LocalDate) => void;
  isMultiSelect?: boolean;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  disabledDate?: LocalDate;
}

/** A month grid whose cells report their full date and selection to screen readers. */
export function Calendar({
  initialDate,
  isDateSelected,
  onDatePress,
  isMultiSelect = false,
  minDate = '1970-01-01',
  maxDate,
  disabledDate,
}: CalendarProps): ReactNode {
  const today = useToday();
  const isNarrow = useWindowDimensions().width < FULL_MONTH_NAME_MIN_WIDTH;
  const lastDate = maxDate ?? addDays(getMonthStart(today, FUTURE_MONTH_COUNT + 1), -1);
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  const { startDate } = getWeekRange(monthStart, useSetting('weekStart'));
  const dates = listDates({ startDate, endDate: addDays(startDate, CELL_COUNT - 1) });

  function renderNavigationButton({
    label,
    icon,
    monthOffset,
  }: (typeof FORWARD_BUTTONS)[0]): ReactNode {
    const targetMonthStart = getMonthStart(monthStart, monthOffset);
    return (
      <IconButton
        key={label}
        variant="plain"
        icon={icon}
        label={label}
        disabled={targetMonthStart < getMonthStart(minDate) || targetMonthStart > lastDate}
        onPress={() => setMonthStart(targetMonthStart)}
      />
    );
  }

  function renderDate(date: LocalDate): ReactNode {
    if (getMonthStart(date) !== monthStart) return <View key={date} style={styles.emptyCell} />;
    return (
      <DayButton
        key={date}
        date={date}
        role={isMultiSelect ? 'checkbox' : 'radio'}
        isSelected={isDateSelected(date)}
        isToday={date === today}
        disabled={date < minDate || date > lastDate || date === disabledDate}
        onPress={onDatePress}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {BACKWARD_BUTTONS.map(renderNavigationButton)}
        <Text
          accessibilityLiveRegion="polite"
          variant="bodyStrong"
          isCentered
          maxFontSizeMultiplier={1.4}
          style={styles.month}
        >
          {formatDate(monthStart, isNarrow ? 'shortMonthAndYear' : 'monthAndYear')}
        </Text>
        {FORWARD_BUTTONS.map(renderNavigationButton)}
      </View>
      <WeekdayInitials />
      {chunk(dates, DAYS_PER_WEEK).map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map(renderDate)}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 4 },
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  emptyCell: { flex: 1, height: MIN_TOUCH_SIZE },
});
