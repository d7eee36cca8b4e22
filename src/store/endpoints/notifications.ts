import type { PermissionStatus } from '@/services/Notifier';

import { api, createQueryFn } from '../api';

export const {
  useGetNotificationPermissionQuery,
  useRequestNotificationPermissionMutation,
  useOpenNotificationSettingsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getNotificationPermission: build.query<PermissionStatus, undefined>({
      queryFn: createQueryFn(({ notifier }) => notifier.getPermissionStatus()),
      providesTags: ['Permission'],
    }),
    requestNotificationPermission: build.mutation<PermissionStatus, undefined>({
      queryFn: createQueryFn(({ notifier }) => notifier.requestPermission()),
      invalidatesTags: ['Permission'],
    }),
    openNotificationSettings: build.mutation<null, undefined>({
      queryFn: createQueryFn(async ({ notifier }) => {
        await notifier.openSystemSettings();
        return null;
      }),
    }),
  }),
});
