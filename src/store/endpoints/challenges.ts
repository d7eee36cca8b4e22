import { getChallengeDay } from '@/lib/challenges/challengeDay';
import { getChallengeSummary } from '@/lib/challenges/challengeSummary';

import { api, createReadFn } from '../api';

export const challengesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getChallengeSummary: build.query({
      queryFn: createReadFn(getChallengeSummary),
      providesTags: ['Schedule', 'Reward'],
    }),
    getChallengeDay: build.query({
      queryFn: createReadFn(getChallengeDay),
      providesTags: ['Schedule', 'Task', 'Reward'],
    }),
  }),
});

export const { useGetChallengeSummaryQuery, useGetChallengeDayQuery } = challengesApi;
