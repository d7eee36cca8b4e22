import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Calendar } from '@/components/Calendar';
import { ButtonRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { formatDate } from '@/lib/date/format';
import type { LocalDate } from '@/lib/date/localDate';

interface EndDateRowProps {
  value: LocalDate | null;
  minDate: LocalDate;
  onChange: (endDate: LocalDate | null) => void;
}

export function EndDateRow({ value, minDate, onChange }: EndDateRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectEndDate(endDate: LocalDate | null): void {
    setIsSheetOpen(false);
    onChange(endDate);
  }

  return (
    <View style={styles.row}>
      <ButtonRow
        icon={CalendarX}
        label="End date"
        value={value ? formatDate(value, 'shortWithYear') : 'Never'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="End date" onClose={() => setIsSheetOpen(false)}>
          <Calendar
            initialDate={value ?? minDate}
            minDate={minDate}
            isDateSelected={(date) => date === value}
            onDatePress={selectEndDate}
          />
          <Button variant="secondary" label="No end date" onPress={() => selectEndDate(null)} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: -10 } });
