import { pickBlockedApps } from '@/commands/pickBlockedApps';
import type { BlockerPermission, InstalledApp } from '@/services/Blocker';

import { api, createQueryFn } from '../api';

export const {
  useLazyListMissingBlockerPermissionsQuery,
  useRequestBlockerPermissionMutation,
  useListInstalledAppsQuery,
  usePickBlockedAppsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listMissingBlockerPermissions: build.query<BlockerPermission[], undefined>({
      queryFn: createQueryFn(({ blocker }) => blocker.listMissingPermissions()),
    }),
    requestBlockerPermission: build.mutation<boolean, undefined>({
      queryFn: createQueryFn(({ blocker }) => blocker.requestPermission()),
    }),
    listInstalledApps: build.query<InstalledApp[], undefined>({
      queryFn: createQueryFn(({ blocker }) => blocker.listInstalledApps()),
      providesTags: ['Permission'],
    }),
    pickBlockedApps: build.mutation({ queryFn: createQueryFn(pickBlockedApps) }),
  }),
});
