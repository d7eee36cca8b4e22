import { pickCheckInPhoto } from '@/commands/pickCheckInPhoto';
import { recoverCheckInDraft } from '@/commands/recoverCheckInDraft';
import { saveCheckIn } from '@/commands/saveCheckIn';
import type { CheckInDraft } from '@/lib/checkIns/draft';
import { findCheckIn } from '@/lib/checkIns/sql';
import { findMendableDate } from '@/lib/streaks/findMendableDate';

import { api, createQueryFn, createReadFn } from '../api';

export const checkInsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCheckIn: build.query({
      queryFn: createReadFn(findCheckIn),
      providesTags: ['CheckIn', 'Task'],
    }),
    getMendableDate: build.query({
      queryFn: createReadFn(findMendableDate),
      providesTags: ['Schedule'],
    }),
    saveCheckIn: build.mutation({
      queryFn: createQueryFn(saveCheckIn),
      invalidatesTags: ['CheckIn', 'Schedule'],
    }),
    pickCheckInPhoto: build.mutation({ queryFn: createQueryFn(pickCheckInPhoto) }),
    recoverCheckInDraft: build.mutation<CheckInDraft | null, undefined>({
      queryFn: createQueryFn(recoverCheckInDraft),
    }),
  }),
});

export const {
  useGetCheckInQuery,
  useGetMendableDateQuery,
  useSaveCheckInMutation,
  usePickCheckInPhotoMutation,
  useRecoverCheckInDraftMutation,
} = checkInsApi;
