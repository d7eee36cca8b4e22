import { createContext, type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import { GUTTER, MAX_CONTENT_WIDTH, RADIUS } from '@/theme';

import { useBottomInset } from './Screen';
import { Text } from './Text';
import { useKeyboardHeight } from './useKeyboardHeight';

const MESSAGE_DURATION_MS = 4500;
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar and a screen's footer button. */
const BASE_BOTTOM_OFFSET = 84;

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastControls {
  showMessage: (message: string, action?: ToastAction) => void;
  showError: (error: unknown) => void;
  dismissMessage: () => void;
  /** Raises toasts by `offset` points, above a screen's floating controls. */
  setExtraOffset: (offset: number) => void;
}

interface ToastState {
  sequenceNumber: number;
  message: string;
  action?: ToastAction;
}

const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  const controls = use(ToastContext);
  if (!controls) throw new Error('useToast requires a ToastProvider ancestor');
  return controls;
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastState | null>(null);
  const [extraOffset, setExtraOffset] = useState(0);
  const bottomInset = Math.max(useBottomInset(), useKeyboardHeight());

  const [controls] = useState((): ToastControls => {
    function showMessage(message: string, action?: ToastAction): void {
      // Snackbar is a live region, which iOS does not support.
      if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
      setToast((previous) => ({
        sequenceNumber: (previous?.sequenceNumber ?? 0) + 1,
        message,
        action,
      }));
    }
    return {
      showMessage,
      showError: (error) => showMessage(getErrorMessage(error)),
      dismissMessage: () => setToast(null),
      setExtraOffset,
    };
  });

  return (
    <ToastContext value={controls}>
      {children}
      <View style={styles.layer}>
        {toast && (
          <Snackbar
            key={toast.sequenceNumber}
            visible
            role="alert"
            action={toast.action}
            duration={toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
            onDismiss={controls.dismissMessage}
            wrapperStyle={{ paddingBottom: bottomInset + BASE_BOTTOM_OFFSET + extraOffset }}
            style={styles.snackbar}
          >
            <Text variant="bodyMedium" color="inverseOnSurface">
              {toast.message}
            </Text>
          </Snackbar>
        )}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    height: '100%',
    pointerEvents: 'box-none',
  },
  snackbar: { marginHorizontal: GUTTER, borderRadius: RADIUS.field },
});
