import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import type { AppRuntime } from '@/store/createRuntime';
import { ServicesContext } from '@/store/hooks';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { OverlayHost } from './Overlay';
import { ToastProvider } from './Toast';

export function AppProviders({
  runtime,
  children,
}: PropsWithChildren<{ runtime: AppRuntime }>): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StoreProvider store={runtime.store}>
          <ServicesContext value={runtime.services}>
            <ThemeProvider>
              <ToastProvider>
                <OverlayHost>{children}</OverlayHost>
              </ToastProvider>
            </ThemeProvider>
          </ServicesContext>
        </StoreProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
