import { type ReactNode, useState } from 'react';

import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { formatDate, getRelativeDayName } from '@/lib/date/format';
import { getWeekRange, listDates } from '@/lib/date/localDate';
import { getTimetableRange } from '@/lib/schedule/timetableRange';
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
import { MIN_CONTROLS_HEIGHT } from './geometry';
import { useSelectedDate } from './hooks/useSelectedDate';
import type { TimetableDay } from './types';

export function TimetableScreen(): ReactNode {
  const today = useToday();
  const [date, selectDate] = useSelectedDate();
  const [controlsHeight, setControlsHeight] = useState(MIN_CONTROLS_HEIGHT);
  const weekStart = useSetting('weekStart');
  const query = useGetScheduleQuery(getTimetableRange(date, weekStart));
  // While another week loads, `data` holds the previous result, which may include `date`.
  const schedule = query.data;

  const day: TimetableDay = {
    date,
    blocks: schedule?.blocks.filter((block) => block.date === date) ?? [],
    isLoaded: schedule !== undefined && listDates(schedule.range).includes(date),
    isToday: date === today,
    isPast: date < today,
    isDayOff: schedule?.dayOffDates.includes(date) ?? false,
  };

  return (
    <Screen>
      <TabHeader title={getRelativeDayName(date, today) ?? formatDate(date, 'dayAndMonth')}>
        <ChallengesChip />
        <DayMenu key={today} day={day} />
      </TabHeader>
      <DateSwitcher
        date={date}
        weekRange={getWeekRange(date, weekStart)}
        weekBlocks={schedule?.blocks}
        onSelectDate={selectDate}
      />
      <NotificationBanner />
      {day.isToday && <LateCheckInBanner />}
      {day.isDayOff && <DayOffCard day={day} />}
      {query.isError ? (
        <QueryFallback query={query} />
      ) : (
        <DayGrid day={day} controlsHeight={controlsHeight} />
      )}
      <FloatingControls
        day={day}
        onHeightChange={(height) => setControlsHeight(Math.max(height, MIN_CONTROLS_HEIGHT))}
      />
    </Screen>
  );
}
