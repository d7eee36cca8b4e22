import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { PhotoFan } from '@/components/PhotoFan';
import { useAppDispatch } from '@/store/hooks';
import { setSelectedDate } from '@/store/slices/timetable';

/** `hasHistory` is true when check-ins exist outside the window. */
export function EmptyWindow({ hasHistory }: { hasHistory: boolean }): ReactNode {
  const dispatch = useAppDispatch();

  function openToday(): void {
    dispatch(setSelectedDate(null));
    router.navigate('/');
  }

  return (
    <EmptyState
      illustration={<PhotoFan />}
      title="No check-ins in this window"
      message={
        hasHistory
          ? 'Your check-ins are on other days. Try a longer window.'
          : 'Check in when a block starts, and your hours, streaks and photos gather here.'
      }
      action={hasHistory ? undefined : { label: 'Plan today', onPress: openToday }}
    />
  );
}
