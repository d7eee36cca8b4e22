import { saveCheckIn } from '@/commands/saveCheckIn';
import { findCheckIn } from '@/lib/checkIns/sql';

import { api, createQueryFn, createReadFn } from '../api';

export const checkInsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCheckIn: build.query({
      queryFn: createReadFn(findCheckIn),
      providesTags: ['CheckIn', 'Task'],
    }),
    saveCheckIn: build.mutation({
      queryFn: createQueryFn(saveCheckIn),
      invalidatesTags: ['CheckIn', 'Schedule'],
    }),
  }),
});

export const { useGetCheckInQuery, useSaveCheckInMutation } = checkInsApi;
