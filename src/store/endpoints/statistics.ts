import { getWindowStatistics } from '@/lib/statistics/getWindowStatistics';

import { api, createReadFn } from '../api';

export const { useGetWindowStatisticsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getWindowStatistics: build.query({
      queryFn: createReadFn(getWindowStatistics),
      providesTags: ['CheckIn', 'Schedule', 'Task'],
    }),
  }),
});
