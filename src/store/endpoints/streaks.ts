import { addDays, type LocalDate } from '@/lib/date/localDate';
import { getStreakLength, listStreakDayPage, STREAK_DAY_PAGE_SIZE } from '@/lib/streaks/sql';
import { findTaskStreak } from '@/lib/streaks/taskStreaks';
import type { StreakDay, TaskDate } from '@/lib/streaks/types';

import { api, createReadFn } from '../api';

function getNextPageDate(page: StreakDay[]): LocalDate | undefined {
  const oldestDay = page[STREAK_DAY_PAGE_SIZE - 1];
  return oldestDay && addDays(oldestDay.date, -1);
}

export const { useGetStreakLengthQuery, useGetTaskStreakQuery, useListStreakDaysInfiniteQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getStreakLength: build.query({
        queryFn: createReadFn((executor, { taskId, date }: TaskDate) =>
          getStreakLength(executor, taskId, date),
        ),
        providesTags: ['Schedule'],
      }),
      getTaskStreak: build.query({
        queryFn: createReadFn(findTaskStreak),
        providesTags: ['Schedule', 'Task'],
      }),
      listStreakDays: build.infiniteQuery<StreakDay[], TaskDate, LocalDate | null>({
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: getNextPageDate },
        queryFn: createReadFn((executor, { queryArg, pageParam }) =>
          listStreakDayPage(executor, queryArg.taskId, pageParam ?? queryArg.date),
        ),
        providesTags: ['Schedule'],
      }),
    }),
  });
