import { router } from 'expo-router';
import { useState } from 'react';

import { useToast } from '@/components/Toast';
import type { BlockerPermission } from '@/services/Blocker';
import {
  useLazyListMissingBlockerPermissionsQuery,
  usePickBlockedAppsMutation,
} from '@/store/endpoints/blocker';
import { useAppDispatch, useServices, useSetting } from '@/store/hooks';
import { updateSettings } from '@/store/slices/settings';

interface BlockerSetup {
  /** The permission to explain in a sheet, or null while no sheet is open. */
  pendingPermission: BlockerPermission | null;
  enableBlocker: () => Promise<void>;
  disableBlocker: () => void;
  chooseApps: () => Promise<void>;
  continueAfterGrant: () => Promise<void>;
  closeSheet: () => void;
}

/** Leads the user through the blocker's permissions and the choice of apps. */
export function useBlockerSetup(): BlockerSetup {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { blocker } = useServices();
  const tokens = useSetting('blockedAppTokens');
  const [pendingPermission, setPendingPermission] = useState<BlockerPermission | null>(null);
  const [listMissingPermissions] = useLazyListMissingBlockerPermissionsQuery();
  const [pickApps] = usePickBlockedAppsMutation();

  /** Returns true if every permission is granted, and otherwise shows the first missing one. */
  async function checkPermissions(): Promise<boolean> {
    const result = await listMissingPermissions(undefined);
    if (result.error) {
      toast.showError(result.error);
      return false;
    }
    const permission = result.data?.[0] ?? null;
    setPendingPermission(permission);
    return permission === null;
  }

  async function openSystemPicker(selectedTokens: string[]): Promise<void> {
    const result = await pickApps(selectedTokens);
    if (result.error) toast.showError(result.error);
    dispatch(updateSettings({ blockedAppTokens: result.data ?? selectedTokens }));
  }

  return {
    pendingPermission,
    closeSheet: () => setPendingPermission(null),

    async enableBlocker() {
      dispatch(updateSettings({ blockerEnabled: true }));
      await checkPermissions();
    },

    disableBlocker() {
      dispatch(updateSettings({ blockerEnabled: false }));
      setPendingPermission(null);
    },

    async chooseApps() {
      if (!blocker.hasSystemPicker) router.navigate('/blocked-apps');
      else if (await checkPermissions()) await openSystemPicker(tokens);
    },

    async continueAfterGrant() {
      // Revoking Screen Time access invalidates its tokens, so a new grant starts with none.
      if ((await checkPermissions()) && blocker.hasSystemPicker) await openSystemPicker([]);
    },
  };
}
