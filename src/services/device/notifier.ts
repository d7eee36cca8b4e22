import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

import type { Notifier } from '../Notifier';

export function createNotifier(): Notifier {
  return {
    getPermissionStatus: async () => (await getPermissionsAsync()).status,
    requestPermission: async () => (await requestPermissionsAsync()).status,
    openSystemSettings: () => Linking.openSettings(),
  };
}
