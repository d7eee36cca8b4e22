import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { BlockerPermission } from '@/services/Blocker';
import { useRequestBlockerPermissionMutation } from '@/store/endpoints/blocker';
import { createStyleHook, RADIUS } from '@/theme';

interface PermissionContent {
  title: string;
  icon: LucideIcon;
  purpose: string;
  privacy: string;
  instruction: string;
  actionLabel: string;
  refusalMessage: string;
}

const ANDROID_CONTENT = {
  actionLabel: 'Open settings',
  refusalMessage:
    'That is still off. If its switch is greyed out, open Goldseam’s App info and choose “Allow restricted settings” first.',
};

const PERMISSION_CONTENTS: Record<BlockerPermission, PermissionContent> = {
  screenTime: {
    title: 'Allow Screen Time',
    icon: Hourglass,
    purpose: 'Screen Time locks and unlocks your chosen apps, even while Goldseam is closed.',
    privacy: 'Goldseam can’t see which apps you choose or how you use them.',
    instruction: 'Confirm when your phone asks, then choose the apps to block.',
    actionLabel: 'Continue',
    refusalMessage:
      'Screen Time access is still off. Check that this phone has a passcode, is signed in to iCloud and is online for this step, then try again.',
  },
  usageAccess: {
    ...ANDROID_CONTENT,
    title: 'Allow usage access',
    icon: Eye,
    purpose: 'This lets Goldseam notice when you open a blocked app during a task.',
    privacy: 'Goldseam checks only which app is open, and keeps no record of it.',
    instruction: 'Choose Goldseam in the list, turn on usage access, then come back.',
  },
  overlay: {
    ...ANDROID_CONTENT,
    title: 'Allow display over apps',
    icon: Layers,
    purpose: 'This lets Goldseam cover a blocked app with your task and its unlock time.',
    privacy: 'Goldseam can’t read your screen, and never covers calls or settings.',
    instruction: 'Choose Goldseam in the list, allow display over other apps, then come back.',
  },
};

interface BlockerPermissionSheetProps {
  permission: BlockerPermission;
  onGrant: () => void;
  onDecline: () => void;
  onClose: () => void;
}

/** Explains `permission` before the system asks for it. */
export function BlockerPermissionSheet({
  permission,
  onGrant,
  onDecline,
  onClose,
}: BlockerPermissionSheetProps): ReactNode {
  const styles = useStyles();
  const [requestPermission, { data: wasGranted, isError, isLoading }] =
    useRequestBlockerPermissionMutation();
  const content = PERMISSION_CONTENTS[permission];

  async function submitRequest(): Promise<void> {
    const result = await requestPermission(undefined);
    if (result.data) onGrant();
  }

  return (
    <Sheet title={content.title} onClose={onClose}>
      <ScrollView>
        <View style={styles.purpose}>
          <View style={styles.iconBackground}>
            <Icon icon={content.icon} color="primary" size={28} />
          </View>
          <Text style={styles.purposeText}>{content.purpose}</Text>
        </View>
        <ListSection>
          <ListRow icon={ShieldCheck} label="Your privacy" description={content.privacy} />
          <ListRow icon={ToggleRight} label="What to do" description={content.instruction} />
        </ListSection>
      </ScrollView>
      <FieldError message={wasGranted === false || isError ? content.refusalMessage : undefined} />
      <Button
        label={content.actionLabel}
        isLoading={isLoading}
        onPress={() => void submitRequest()}
      />
      <Button variant="text" label="Not now" onPress={onDecline} />
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  purpose: { flexDirection: 'row', alignItems: 'center', gap: 16, padding: 4, marginBottom: 12 },
  iconBackground: {
    padding: 16,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  purposeText: { flex: 1 },
}));
