import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { formatDate, getRelativeDayName } from '@/lib/date/format';
import { getWeekRange } from '@/lib/date/localDate';
import { useGetScheduleQuery } from '@/store/endpoints/schedule';
import { useSetting, useToday } from '@/store/hooks';

import { ChallengesChip } from './components/ChallengesChip';
import { DateSwitcher } from './components/DateSwitcher';
import { DayGrid } from './components/DayGrid';
import { DayMenu } from './components/DayMenu';
import { DayOffCard } from './components/DayOffCard';
import { FloatingControls } from './components/FloatingControls';
import { LateCheckInBanner } from './components/LateCheckInBanner';
import { NotificationBanner } from './components/NotificationBanner';
import { useSelectedDate } from './hooks/useSelectedDate';
import type { TimetableDay } from './types';

export function TimetableScreen(): ReactNode {
  const today = useToday();
  const [date, selectDate] = useSelectedDate();
  // One query serves the week strip and all seven days, so most day changes need no read.
  const weekRange = getWeekRange(date, useSetting('weekStart'));
  const weekQuery = useGetScheduleQuery(weekRange);
  const week = weekQuery.currentData;

  const day: TimetableDay = {
    date,
    blocks: week?.blocks.filter((block) => block.date === date) ?? [],
    isLoaded: week !== undefined,
    isToday: date === today,
    isPast: date < today,
    isDayOff: week?.dayOffDates.includes(date) ?? false,
  };

  return (
    <Screen>
      <TabHeader title={getRelativeDayName(date, today) ?? formatDate(date, 'dayAndMonth')}>
        <ChallengesChip />
        <DayMenu key={today} day={day} />
      </TabHeader>
      <DateSwitcher
        date={date}
        weekRange={weekRange}
        weekBlocks={week?.blocks}
        onSelectDate={selectDate}
      />
      <NotificationBanner />
      {day.isToday && <LateCheckInBanner />}
      {day.isDayOff && <DayOffCard day={day} />}
      {weekQuery.isError ? <QueryFallback query={weekQuery} /> : <DayGrid day={day} />}
      <FloatingControls day={day} />
    </Screen>
  );
}
