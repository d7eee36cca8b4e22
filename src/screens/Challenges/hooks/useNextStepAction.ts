import { router } from 'expo-router';

import type { ButtonProps } from '@/components/Button';
import { openCheckIn } from '@/components/navigation';
import type { NextStep } from '@/lib/challenges/nextStep';
import { addDays, type LocalDate } from '@/lib/date/localDate';
import { useAppDispatch } from '@/store/hooks';
import { setSelectedDate } from '@/store/slices/timetable';

/** Returns the button that starts `step` of a challenge on `date`. */
export function useNextStepAction(step: NextStep, date: LocalDate): ButtonProps {
  const dispatch = useAppDispatch();

  function showTimetable(selectedDate: LocalDate | null): void {
    dispatch(setSelectedDate(selectedDate));
    router.dismissTo('/');
  }

  switch (step.type) {
    case 'check_in':
      return {
        label: 'Check in',
        variant: 'primary',
        onPress: () => openCheckIn(step.block.id),
      };
    case 'add_block':
      return {
        label: 'Add a block',
        onPress: () =>
          router.navigate({
            pathname: '/block-editor',
            params: { date, taskName: step.taskName, ...step.timeRange },
          }),
      };
    case 'wait_for_start':
    case 'reschedule':
      return { label: 'See today', onPress: () => showTimetable(null) };
    case 'unreachable':
      return { label: 'Plan tomorrow', onPress: () => showTimetable(addDays(date, 1)) };
  }
}
