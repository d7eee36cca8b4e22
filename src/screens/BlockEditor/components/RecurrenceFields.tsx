import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { formatDate } from '@/lib/date/format';
import { getWeekday } from '@/lib/date/localDate';
import { getRecurrenceRule } from '@/lib/schedule/blockInput';
import { findFirstMatchingDate } from '@/lib/schedule/recurrence';
import type { Recurrence } from '@/lib/schedule/types';

import type { FieldGroupProps } from '../types';
import { EndDateRow } from './EndDateRow';
import { FieldHint } from './FieldHint';
import { WeekdayPicker } from './WeekdayPicker';

const RECURRENCE_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekdays', label: 'Weekdays' },
  { value: 'custom', label: 'Custom' },
] as const;

export function RecurrenceFields({ input, invalidFields, onChange }: FieldGroupProps): ReactNode {
  const firstDate =
    findFirstMatchingDate({ ...getRecurrenceRule(input), endDate: null }) ?? input.date;

  function changeRecurrence(recurrence: Recurrence): void {
    const needsWeekday = recurrence === 'custom' && input.weekdays.length === 0;
    onChange({ recurrence, weekdays: needsWeekday ? [getWeekday(input.date)] : input.weekdays });
  }

  return (
    <Card style={styles.card}>
      <Text aria-hidden variant="label" color="onSurfaceVariant">
        Repeat
      </Text>
      <SegmentedControl
        label="Repeat"
        options={RECURRENCE_OPTIONS}
        value={input.recurrence}
        onChange={changeRecurrence}
      />
      {input.recurrence === 'custom' && (
        <WeekdayPicker value={input.weekdays} onChange={(weekdays) => onChange({ weekdays })} />
      )}
      {invalidFields.includes('weekdays') && <FieldError message="Choose at least one day." />}
      {firstDate > input.date && <FieldHint text={`Starts on ${formatDate(firstDate, 'long')}.`} />}
      {input.recurrence !== 'none' && (
        <EndDateRow
          value={input.endDate}
          minDate={input.date}
          onChange={(endDate) => onChange({ endDate })}
        />
      )}
      {invalidFields.includes('endDate') && (
        <FieldError message={`Choose an end date on or after ${formatDate(firstDate, 'long')}.`} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
