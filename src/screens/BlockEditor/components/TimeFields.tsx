import Clock from 'lucide-react-native/icons/clock';
import ClockCheck from 'lucide-react-native/icons/clock-check';
import { type ReactNode, useState } from 'react';

import { FieldError } from '@/components/FieldError';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Stepper } from '@/components/Stepper';
import { formatDuration, formatRelativeDate, formatTime } from '@/lib/date/format';
import { MINUTES_PER_DAY } from '@/lib/date/localTime';
import { SLOT_MINUTES } from '@/lib/schedule/blockInput';
import { isOvernight } from '@/lib/schedule/overnight';
import { getCheckInWindowState, hasEnded } from '@/lib/schedule/status';
import { useNow, useSetting, useToday } from '@/store/hooks';

import type { FieldGroupProps } from '../types';
import { FieldHint } from './FieldHint';
import { TimeSheet } from './TimeSheet';

const START_LIMITS = { min: 0, max: MINUTES_PER_DAY - SLOT_MINUTES, step: SLOT_MINUTES };
const END_LIMITS = { min: SLOT_MINUTES, max: MINUTES_PER_DAY, step: SLOT_MINUTES };

interface TimeRowProps extends ListRowProps {
  valueLabel: string;
  value: number;
  limits: typeof START_LIMITS;
  firstListedMin: number;
  onChange: (minute: number) => void;
}

function TimeRow({
  valueLabel,
  value,
  limits,
  firstListedMin,
  onChange,
  ...rowProps
}: TimeRowProps): ReactNode {
  const valueText = formatTime(value, useSetting('clockFormat'));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <ListRow {...rowProps}>
      <Stepper
        label={valueLabel}
        value={value}
        valueText={valueText}
        limits={limits}
        onChange={onChange}
        onValuePress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TimeSheet
          title={valueLabel}
          firstListedMin={firstListedMin}
          value={value}
          limits={limits}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ListRow>
  );
}

export function TimeFields({
  input,
  invalidFields,
  onChange,
  isDone,
}: FieldGroupProps & { isDone: boolean }): ReactNode {
  const now = useNow();
  const dateText = formatRelativeDate(input.date, useToday());
  const durationMinutes =
    input.endMin - input.startMin + (isOvernight(input) ? MINUTES_PER_DAY : 0);
  const hasPassed = !isDone && !isOvernight(input) && hasEnded(input, now);
  const willBeMissed = input.kind === 'task' && getCheckInWindowState(input, now) === 'closed';

  /** The end moves with the start, up to midnight. An overnight end was chosen and stays. */
  function changeStart(startMin: number): void {
    const movedEndMin = Math.min(
      MINUTES_PER_DAY,
      startMin + Math.max(durationMinutes, SLOT_MINUTES),
    );
    onChange({ startMin, endMin: isOvernight(input) ? input.endMin : movedEndMin });
  }

  return (
    <>
      <ListSection>
        <TimeRow
          icon={Clock}
          label="Starts"
          description={dateText}
          valueLabel="Start time"
          value={input.startMin}
          limits={START_LIMITS}
          firstListedMin={0}
          onChange={changeStart}
        />
        <TimeRow
          icon={ClockCheck}
          label="Ends"
          description={formatDuration(durationMinutes)}
          valueLabel="End time"
          value={input.endMin}
          limits={END_LIMITS}
          firstListedMin={input.startMin}
          onChange={(endMin) => onChange({ endMin })}
        />
      </ListSection>
      {invalidFields.includes('times') && (
        <FieldError message="Choose an end that differs from the start." />
      )}
      {isOvernight(input) && <FieldHint text="Ends the next day, so it is split at midnight." />}
      {hasPassed && (
        <FieldHint
          text={`This time has already passed${willBeMissed ? ', so the block will show as missed' : ''}.`}
        />
      )}
    </>
  );
}
