import { useNavigation } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import { useEffect } from 'react';

import type { LocalDate } from '@/lib/date/localDate';
import { useAppDispatch, useAppSelector, useToday } from '@/store/hooks';
import { setSelectedDate } from '@/store/slices/timetable';

/** The displayed date. It returns to today on a new day, and on a press of the current tab. */
export function useSelectedDate(): [LocalDate, (date: LocalDate) => void] {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<BottomTabNavigationProp<Record<string, undefined>>>();
  const today = useToday();
  const selectedDate = useAppSelector((state) => state.timetable.selectedDate);

  useEffect(() => () => void dispatch(setSelectedDate(null)), [dispatch, today]);

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) dispatch(setSelectedDate(null));
      }),
    [dispatch, navigation],
  );

  return [selectedDate ?? today, (date) => dispatch(setSelectedDate(date === today ? null : date))];
}
