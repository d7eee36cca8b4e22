import { getStreakLength } from '@/lib/streaks/sql';
import type { TaskDate } from '@/lib/streaks/types';

import { api, createReadFn } from '../api';

export const { useGetStreakLengthQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getStreakLength: build.query({
      queryFn: createReadFn((executor, { taskId, date }: TaskDate) =>
        getStreakLength(executor, taskId, date),
      ),
      providesTags: ['Schedule'],
    }),
  }),
});
