import {
  CHECK_IN_PAGE_SIZE,
  type CheckInCursor,
  type CheckInFilter,
  listCheckInPage,
} from '@/lib/checkIns/sql';
import type { CheckInWithTask } from '@/lib/checkIns/types';

import { api, createReadFn } from '../api';

/** A covered tab unsubscribes. Its pages stay cached, so it keeps its scroll position on return. */
const PAGE_CACHE_SECONDS = 30 * 60;

function getNextCursor(page: CheckInWithTask[]): CheckInCursor | undefined {
  const lastRow = page[CHECK_IN_PAGE_SIZE - 1];
  return lastRow && { date: lastRow.date, startMin: lastRow.startMin, id: lastRow.id };
}

export const { useListCheckInsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listCheckIns: build.infiniteQuery<CheckInWithTask[], CheckInFilter, CheckInCursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: getNextCursor },
      queryFn: createReadFn((executor, { queryArg, pageParam }) =>
        listCheckInPage(executor, queryArg, pageParam),
      ),
      keepUnusedDataFor: PAGE_CACHE_SECONDS,
      providesTags: ['CheckIn', 'Task'],
    }),
  }),
});
