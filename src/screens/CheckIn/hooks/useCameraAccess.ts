import { type PermissionResponse, PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useToast } from '@/components/Toast';
import { useServices } from '@/store/hooks';

/** `blocked` is a denial after which the OS no longer shows its prompt. */
export type CameraRestriction = 'undetermined' | 'denied' | 'blocked' | 'unavailable';

interface CameraAccess {
  status: 'loading' | 'granted' | CameraRestriction;
  /** Prompts, opens the system settings or mounts the camera again, depending on `status`. */
  requestAccess: () => void;
  reportMountError: () => void;
}

function getCameraStatus(
  permission: PermissionResponse | null,
  hasMountError: boolean,
): CameraAccess['status'] {
  if (!permission) return 'loading';
  if (permission.granted) return hasMountError ? 'unavailable' : 'granted';
  if (permission.status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return permission.canAskAgain ? 'denied' : 'blocked';
}

export function useCameraAccess(): CameraAccess {
  const { notifier } = useServices();
  const toast = useToast();
  const [permission, requestPermission, readPermission] = useCameraPermissions();
  const [hasMountError, setHasMountError] = useState(false);
  const status = getCameraStatus(permission, hasMountError);

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, [readPermission]);

  function requestAccess(): void {
    if (status === 'unavailable') setHasMountError(false);
    else if (status === 'blocked') notifier.openSystemSettings().catch(toast.showError);
    else requestPermission().catch(toast.showError);
  }

  return { status, requestAccess, reportMountError: () => setHasMountError(true) };
}
