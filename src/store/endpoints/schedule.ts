import { deleteBlock } from '@/commands/deleteBlock';
import { moveOccurrence } from '@/commands/moveOccurrence';
import { type RefreshResult, refreshSchedule } from '@/commands/refreshSchedule';
import { saveBlock } from '@/commands/saveBlock';
import { type DateRange, toLocalDate } from '@/lib/date/localDate';
import { findEditedBlock } from '@/lib/schedule/editedBlock';
import { findScheduledBlock, listScheduledBlocks } from '@/lib/schedule/scheduledBlocks';
import { listDayOffDates } from '@/lib/schedule/sql';

import { api, createQueryFn, createReadFn } from '../api';

export const scheduleApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSchedule: build.query({
      queryFn: createReadFn(async (executor, range: DateRange) => ({
        range,
        blocks: await listScheduledBlocks(executor, range),
        dayOffDates: await listDayOffDates(executor, range),
      })),
      providesTags: ['Schedule', 'Task'],
    }),
    // The editor's initial values: read once for each opening, and never while the form is open.
    getEditedBlock: build.query({
      queryFn: createQueryFn(({ clock, database }, occurrenceId: string) =>
        database.runExclusive((executor) =>
          findEditedBlock(executor, occurrenceId, toLocalDate(clock.getNow())),
        ),
      ),
      keepUnusedDataFor: 0,
    }),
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
  useGetScheduleQuery,
  useGetEditedBlockQuery,
  useGetScheduledBlockQuery,
  useSaveBlockMutation,
  useMoveOccurrenceMutation,
  useDeleteBlockMutation,
} = scheduleApi;
