import { deleteBlock } from '@/commands/deleteBlock';
import { moveOccurrence } from '@/commands/moveOccurrence';
import { type RefreshResult, refreshSchedule } from '@/commands/refreshSchedule';
import { saveBlock } from '@/commands/saveBlock';
import { findScheduledBlock } from '@/lib/schedule/scheduledBlocks';

import { api, createQueryFn, createReadFn } from '../api';

export const scheduleApi = api.injectEndpoints({
  endpoints: (build) => ({
    getScheduledBlock: build.query({
      queryFn: createReadFn(findScheduledBlock),
      providesTags: ['Schedule', 'Task'],
    }),
    refreshSchedule: build.mutation<RefreshResult, undefined>({
      queryFn: createQueryFn((services, _, settings) => refreshSchedule(services, settings)),
      invalidatesTags: (result) => (result?.didChangeData ? ['Schedule'] : []),
    }),
    saveBlock: build.mutation({
      queryFn: createQueryFn(saveBlock),
      invalidatesTags: ['Schedule', 'Task'],
    }),
    moveOccurrence: build.mutation({
      queryFn: createQueryFn(moveOccurrence),
      invalidatesTags: ['Schedule'],
    }),
    deleteBlock: build.mutation({
      queryFn: createQueryFn(deleteBlock),
      invalidatesTags: ['Schedule'],
    }),
  }),
});

export const {
  useGetScheduledBlockQuery,
  useSaveBlockMutation,
  useMoveOccurrenceMutation,
  useDeleteBlockMutation,
} = scheduleApi;
