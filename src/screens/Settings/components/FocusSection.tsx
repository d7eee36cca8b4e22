import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { SwitchRow } from '@/components/SwitchRow';
import { formatBlockerStatus } from '@/lib/blocking/formatBlockerStatus';
import type { BlockerStatus } from '@/lib/blocking/types';
import { formatCount } from '@/lib/text';
import { useAppSelector, useServices, useSetting, useToday } from '@/store/hooks';
import type { ColorToken } from '@/theme/palettes';

import { useBlockerSetup } from '../hooks/useBlockerSetup';
import { BlockerPermissionSheet } from './BlockerPermissionSheet';

const STATUS_COLORS: Partial<Record<BlockerStatus['state'], ColorToken>> = {
  permission_missing: 'nowLine',
  no_apps: 'nowLine',
  failed: 'error',
  locked: 'primary',
};

/** The system picker also returns categories and websites, so its tokens are not all apps. */
function formatSelection(tokenCount: number, hasSystemPicker: boolean): string {
  if (tokenCount === 0) return 'None';
  return hasSystemPicker ? `${tokenCount} selected` : formatCount(tokenCount, 'app');
}

export function FocusSection(): ReactNode {
  const { blocker } = useServices();
  const today = useToday();
  const clockFormat = useSetting('clockFormat');
  const isEnabled = useSetting('blockerEnabled');
  const tokens = useSetting('blockedAppTokens');
  const status = useAppSelector((state) => state.blocker.status);
  const setup = useBlockerSetup();

  if (!blocker.isSupported()) return null;
  return (
    <>
      <ListSection title="Focus">
        <SwitchRow
          icon={status.state === 'locked' ? Lock : Shield}
          label="App blocker"
          description={formatBlockerStatus(status, today, clockFormat)}
          descriptionColor={isEnabled ? STATUS_COLORS[status.state] : undefined}
          value={isEnabled && status.state !== 'permission_missing'}
          onChange={(value) => (value ? void setup.enableBlocker() : setup.disableBlocker())}
        />
        <ButtonRow
          icon={LayoutGrid}
          label="Blocked apps"
          value={formatSelection(tokens.length, blocker.hasSystemPicker)}
          onPress={() => void setup.chooseApps()}
        />
      </ListSection>
      {setup.pendingPermission && (
        <BlockerPermissionSheet
          permission={setup.pendingPermission}
          onGrant={() => void setup.continueAfterGrant()}
          onDecline={setup.disableBlocker}
          onClose={setup.closeSheet}
        />
      )}
    </>
  );
}
