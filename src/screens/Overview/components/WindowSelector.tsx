import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { DateRangeSheet } from '@/components/DateRangeSheet';
import { type Option, SegmentedControl } from '@/components/SegmentedControl';
import { formatDateRange } from '@/lib/date/format';
import type { StatisticsWindow } from '@/lib/statistics/window';
import { useToday } from '@/store/hooks';

type WindowOption = number | 'all' | 'custom';

const WINDOW_OPTIONS: Option<WindowOption>[] = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 'all', label: 'All time' },
  { value: 'custom', label: 'Custom' },
];

interface WindowSelectorProps {
  value: StatisticsWindow;
  onChange: (value: StatisticsWindow) => void;
}

export function WindowSelector({ value, onChange }: WindowSelectorProps): ReactNode {
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCustom = typeof value === 'object';

  return (
    <>
      <SegmentedControl<WindowOption>
        label="Time window"
        options={WINDOW_OPTIONS}
        value={isCustom ? 'custom' : value}
        onChange={(option) => (option === 'custom' ? setIsSheetOpen(true) : onChange(option))}
      />
      {isCustom && (
        <Button
          label={formatDateRange(value)}
          aria-label={`${formatDateRange(value)}, change dates`}
          icon={CalendarRange}
          variant="secondary"
          isCompact
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <DateRangeSheet
          title="Custom range"
          confirmLabel="Show these days"
          initialDate={isCustom ? value.endDate : today}
          initialRange={isCustom ? value : undefined}
          maxDate={today}
          onClose={() => setIsSheetOpen(false)}
          onConfirm={(range) => {
            onChange(range);
            setIsSheetOpen(false);
          }}
        />
      )}
    </>
  );
}
