import type { ReactNode } from 'react';

import { DateRangeSheet } from '@/components/DateRangeSheet';
import { useSubmitOnce } from '@/components/useSubmitOnce';
import { useUndoToast } from '@/components/useUndoToast';
import { countDays, type DateRange, toSingleDateRange } from '@/lib/date/localDate';
import { formatCount } from '@/lib/text';
import { useCancelDateRangeMutation } from '@/store/endpoints/replanning';
import { useToday } from '@/store/hooks';

import type { DaySheetProps } from '../../types';

export function DaysOffSheet({ day, onClose }: DaySheetProps): ReactNode {
  const today = useToday();
  const initialDate = day.isPast ? today : day.date;
  const [cancelDateRange] = useCancelDateRangeMutation();
  const reportChange = useUndoToast();

  const submitRange = useSubmitOnce(async (range: DateRange) => {
    onClose();
    await reportChange(
      cancelDateRange(range),
      () => `${formatCount(countDays(range), 'day')} off. Enjoy the rest.`,
    );
    return true;
  });

  return (
    <DateRangeSheet
      title="Days off"
      description="Tap the first day, then the last. Streaks hold, and the days can be restored."
      initialDate={initialDate}
      initialRange={toSingleDateRange(initialDate)}
      minDate={today}
      confirmLabel="Take days off"
      onConfirm={submitRange}
      onClose={onClose}
    />
  );
}
