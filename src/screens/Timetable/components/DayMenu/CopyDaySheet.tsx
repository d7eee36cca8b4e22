import xor from 'lodash/xor';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { CopyOccurrencesResult } from '@/commands/copyOccurrences';
import { Button } from '@/components/Button';
import { Calendar } from '@/components/Calendar';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSubmitOnce } from '@/components/useSubmitOnce';
import { useUndoToast } from '@/components/useUndoToast';
import { formatDate } from '@/lib/date/format';
import { addDays } from '@/lib/date/localDate';
import { formatCount } from '@/lib/text';
import { useCopyOccurrencesMutation } from '@/store/endpoints/replanning';
import { useToday } from '@/store/hooks';

import type { DaySheetProps } from '../../types';

function formatResult({ copiedCount, skippedCount }: CopyOccurrencesResult): string {
  const copiedText = `Copied ${formatCount(copiedCount, 'block')}.`;
  if (skippedCount === 0) return copiedText;
  return `${copiedText} Skipped ${skippedCount} where the time wasn’t free.`;
}

export function CopyDaySheet({ day, onClose }: DaySheetProps): ReactNode {
  const today = useToday();
  const defaultDate = day.isPast ? today : addDays(day.date, 1);
  const [targetDates, setTargetDates] = useState([defaultDate]);
  const [copyOccurrences] = useCopyOccurrencesMutation();
  const reportChange = useUndoToast();

  const submitCopy = useSubmitOnce(async () => {
    onClose();
    await reportChange(copyOccurrences({ sourceDate: day.date, targetDates }), formatResult);
    return true;
  });

  return (
    <Sheet title="Copy day" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text color="onSurfaceVariant">
          {`Choose where to copy the ${formatCount(day.blocks.length, 'block')} from ${formatDate(day.date, 'short')}. Times that are taken are skipped.`}
        </Text>
        <Calendar
          isMultiSelect
          initialDate={defaultDate}
          minDate={today}
          disabledDate={day.date}
          isDateSelected={(date) => targetDates.includes(date)}
          onDatePress={(date) => setTargetDates(xor(targetDates, [date]))}
        />
      </ScrollView>
      <Button
        label={
          targetDates.length === 0
            ? 'Choose a day'
            : `Copy to ${formatCount(targetDates.length, 'day')}`
        }
        disabled={targetDates.length === 0}
        onPress={submitCopy}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: 12 } });
