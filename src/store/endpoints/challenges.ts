import { getChallengeSummary } from '@/lib/challenges/challengeSummary';

import { api, createReadFn } from '../api';

export const { useGetChallengeSummaryQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getChallengeSummary: build.query({
      queryFn: createReadFn(getChallengeSummary),
      providesTags: ['Schedule', 'Reward'],
    }),
  }),
});
