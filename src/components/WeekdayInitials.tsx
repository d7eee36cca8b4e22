import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWeekday } from '@/lib/date/format';
import { listWeekdays } from '@/lib/date/localDate';
import { useSetting } from '@/store/hooks';

import { Text } from './Text';

/** The column headings above rows of `DayButton`. */
export function WeekdayInitials(): ReactNode {
  const weekdays = listWeekdays(useSetting('weekStart'));

  return (
    <View aria-hidden style={styles.row}>
      {weekdays.map((weekday) => (
        <Text
          key={weekday}
          variant="small"
          color="onSurfaceVariant"
          isCentered
          maxFontSizeMultiplier={1.4}
          style={styles.initial}
        >
          {formatWeekday(weekday).charAt(0)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, initial: { flex: 1 } });
