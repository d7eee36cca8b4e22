import { findGoalDetail, listGoals } from '@/lib/goals/queries';

import { api, createReadFn } from '../api';

export const { useListGoalsQuery, useGetGoalDetailQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listGoals: build.query({
      queryFn: createReadFn(listGoals),
      providesTags: ['Schedule', 'Task'],
    }),
    getGoalDetail: build.query({
      queryFn: createReadFn(findGoalDetail),
      providesTags: ['Schedule', 'Task', 'CheckIn'],
    }),
  }),
});
