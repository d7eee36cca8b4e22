import { setGoalPinned } from '@/commands/setGoalPinned';
import { listTasks } from '@/lib/tasks/sql';

import { api, createQueryFn, createReadFn } from '../api';

export const tasksApi = api.injectEndpoints({
  endpoints: (build) => ({
    listTasks: build.query({ queryFn: createReadFn(listTasks), providesTags: ['Task'] }),
    setGoalPinned: build.mutation({
      queryFn: createQueryFn(setGoalPinned),
      invalidatesTags: ['Task'],
    }),
  }),
});

export const { useListTasksQuery, useSetGoalPinnedMutation } = tasksApi;
