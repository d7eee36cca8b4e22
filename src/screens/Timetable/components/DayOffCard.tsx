import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useUndoToast } from '@/components/useUndoToast';
import { countDays, type DateRange, toSingleDateRange } from '@/lib/date/localDate';
import { formatCount } from '@/lib/text';
import { useGetDayOffRangeQuery, useRestoreDateRangeMutation } from '@/store/endpoints/replanning';
import { useToday } from '@/store/hooks';
import { GUTTER } from '@/theme';

import type { TimetableDay } from '../types';

export function DayOffCard({ day }: { day: TimetableDay }): ReactNode {
  const { currentData: fullRange } = useGetDayOffRangeQuery({ date: day.date, today: useToday() });
  const [restoreDateRange, { isLoading }] = useRestoreDateRangeMutation();
  const reportChange = useUndoToast();

  function renderRestoreButton(label: string, range: DateRange): ReactNode {
    const message = `Restored ${formatCount(countDays(range), 'day')}.`;
    return (
      <Button
        variant="secondary"
        isCompact
        label={label}
        disabled={isLoading}
        onPress={() => void reportChange(restoreDateRange(range), () => message)}
        style={styles.button}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon icon={TreePalm} color="primary" size={24} />
        <Text role="heading" variant="titleMedium">
          Day off
        </Text>
      </View>
      <Text color="onSurfaceVariant">Your streaks hold, with no reminders and no locked apps.</Text>
      {!day.isPast && (
        <View style={styles.row}>
          {renderRestoreButton('Restore this day', toSingleDateRange(day.date))}
          {fullRange &&
            countDays(fullRange) > 1 &&
            renderRestoreButton(`Restore all ${countDays(fullRange)} days`, fullRange)}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginHorizontal: GUTTER, marginTop: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  button: { flexGrow: 1, paddingHorizontal: 12 },
});
