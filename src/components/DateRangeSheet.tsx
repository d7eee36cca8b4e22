import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { formatDateRange } from '@/lib/date/format';
import { countDays, type DateRange, getEnclosingRange, type LocalDate } from '@/lib/date/localDate';
import { formatCount } from '@/lib/text';

import { Button } from './Button';
import { Calendar } from './Calendar';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface DateRangeSheetProps extends SheetProps {
  /** A date in the month that is displayed first. */
  initialDate: LocalDate;
  initialRange?: DateRange;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  description?: string;
  confirmLabel: string;
  onConfirm: (range: DateRange) => void;
}

/** Two taps select a range, in either order, and one tap selects a single day. */
export function DateRangeSheet({
  title,
  onClose,
  initialRange,
  description,
  confirmLabel,
  onConfirm,
  ...calendarProps
}: DateRangeSheetProps): ReactNode {
  const [endpoints, setEndpoints] = useState(
    initialRange ? [initialRange.startDate, initialRange.endDate] : [],
  );
  const range = getEnclosingRange(endpoints);

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        {description !== undefined && <Text color="onSurfaceVariant">{description}</Text>}
        <Calendar
          {...calendarProps}
          isMultiSelect
          isDateSelected={(date) =>
            range !== null && date >= range.startDate && date <= range.endDate
          }
          onDatePress={(date) =>
            setEndpoints(endpoints.length === 1 ? [...endpoints, date] : [date])
          }
        />
      </ScrollView>
      <Text
        accessibilityLiveRegion="polite"
        variant="bodyMedium"
        color="onSurfaceVariant"
        isCentered
      >
        {range
          ? `${formatDateRange(range)} · ${formatCount(countDays(range), 'day')}`
          : 'Tap the first day, then the last.'}
      </Text>
      <Button
        label={confirmLabel}
        disabled={!range}
        onPress={() => {
          if (range) onConfirm(range);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: 12 } });
