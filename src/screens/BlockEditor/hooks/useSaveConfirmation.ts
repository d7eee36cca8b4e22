import { router } from 'expo-router';

import type { SaveBlockResult } from '@/commands/saveBlock';
import { useToast } from '@/components/Toast';
import { useChallengesToast } from '@/components/useChallengesToast';
import { formatDate } from '@/lib/date/format';
import { type BlockInput, getRecurrenceRule } from '@/lib/schedule/blockInput';
import { findFirstMatchingDate } from '@/lib/schedule/recurrence';
import { useAppDispatch, useAppSelector, useToday } from '@/store/hooks';
import { revealMinute, setSelectedDate } from '@/store/slices/timetable';

/** Returns a function that scrolls to a saved block, or says on which later date it first appears. */
export function useSaveConfirmation(): (input: BlockInput, result: SaveBlockResult) => void {
  const dispatch = useAppDispatch();
  const today = useToday();
  const selectedDate = useAppSelector((state) => state.timetable.selectedDate);
  const toast = useToast();
  const showChallengesToast = useChallengesToast();

  return (input, { didCompleteChallenges }) => {
    const firstDate = findFirstMatchingDate(getRecurrenceRule(input)) ?? input.date;
    if (firstDate === input.date) {
      // An overnight block can be edited from the date on which it ends.
      if (input.date === (selectedDate ?? today)) dispatch(revealMinute(input.startMin));
      if (didCompleteChallenges) showChallengesToast('Block saved.');
      return;
    }
    toast.showMessage(`Saved. It starts on ${formatDate(firstDate, 'short')}.`, {
      label: 'View',
      onPress() {
        dispatch(setSelectedDate(firstDate));
        router.dismissTo('/');
      },
    });
  };
}
