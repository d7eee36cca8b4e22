import { cancelDateRange } from '@/commands/cancelDateRange';
import { copyOccurrences } from '@/commands/copyOccurrences';
import { duplicateOccurrence } from '@/commands/duplicateOccurrence';
import { restoreDateRange } from '@/commands/restoreDateRange';
import { shiftRemainingOccurrences } from '@/commands/shiftRemainingOccurrences';
import { undoScheduleChange } from '@/commands/undoScheduleChange';
import { getDayOffRange } from '@/lib/schedule/daysOff';

import { api, createQueryFn, createReadFn } from '../api';

const invalidatesTags = ['Schedule'] as const;

export const {
  useGetDayOffRangeQuery,
  useCancelDateRangeMutation,
  useCopyOccurrencesMutation,
  useDuplicateOccurrenceMutation,
  useRestoreDateRangeMutation,
  useShiftRemainingOccurrencesMutation,
  useUndoScheduleChangeMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getDayOffRange: build.query({
      queryFn: createReadFn(getDayOffRange),
      providesTags: ['Schedule'],
    }),
    cancelDateRange: build.mutation({ queryFn: createQueryFn(cancelDateRange), invalidatesTags }),
    copyOccurrences: build.mutation({ queryFn: createQueryFn(copyOccurrences), invalidatesTags }),
    duplicateOccurrence: build.mutation({
      queryFn: createQueryFn(duplicateOccurrence),
      invalidatesTags,
    }),
    restoreDateRange: build.mutation({ queryFn: createQueryFn(restoreDateRange), invalidatesTags }),
    shiftRemainingOccurrences: build.mutation({
      queryFn: createQueryFn(shiftRemainingOccurrences),
      invalidatesTags,
    }),
    undoScheduleChange: build.mutation({
      queryFn: createQueryFn(undoScheduleChange),
      invalidatesTags,
    }),
  }),
});
