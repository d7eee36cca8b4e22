import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import {
  useGetNotificationPermissionQuery,
  useOpenNotificationSettingsMutation,
  useRequestNotificationPermissionMutation,
} from '@/store/endpoints/notifications';
import { createStyleHook, GUTTER, MIN_TOUCH_SIZE, RADIUS } from '@/theme';

/** Offers to turn notifications on while their permission is not granted. */
export function NotificationBanner(): ReactNode {
  const styles = useStyles();
  const toast = useToast();
  const { data: status } = useGetNotificationPermissionQuery(undefined);
  const [requestPermission] = useRequestNotificationPermissionMutation();
  const [openSystemSettings] = useOpenNotificationSettingsMutation();

  async function enableNotifications(): Promise<void> {
    const runMutation = status === 'undetermined' ? requestPermission : openSystemSettings;
    const result = await runMutation(undefined);
    if (result.error) toast.showError(result.error);
  }

  if (status === undefined || status === 'granted') return null;
  return (
    <Touchable
      aria-label="Reminders are off. Turn on notifications"
      onPress={() => void enableNotifications()}
      style={styles.banner}
    >
      <Icon icon={BellOff} color="nowLine" size={18} />
      <Text variant="caption" style={styles.message}>
        Reminders are off
      </Text>
      <Text variant="captionStrong" color="primary">
        Turn on
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: GUTTER,
    marginVertical: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.block,
    backgroundColor: colors.surfaceVariant,
  },
  message: { flex: 1 },
}));
