import { pickReward } from '@/commands/pickReward';
import { listOwnedItems } from '@/lib/rewards/sql';
import type { OwnedItem } from '@/lib/rewards/types';

import { api, createQueryFn, createReadFn } from '../api';

export const { useListOwnedItemsQuery, usePickRewardMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    listOwnedItems: build.query<OwnedItem[], undefined>({
      queryFn: createReadFn(listOwnedItems),
      providesTags: ['Reward'],
    }),
    pickReward: build.mutation({
      queryFn: createQueryFn(pickReward),
      invalidatesTags: ['Reward'],
    }),
  }),
});
