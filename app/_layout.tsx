import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSetting } from '@/store/hooks';
import { useAppLifecycle } from '@/store/useAppLifecycle';
import { useTheme } from '@/theme';

export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';

export default function RootLayout(): ReactNode {
  const isOnboarded = useSetting('onboarded');
  const contentStyle = { backgroundColor: useTheme().colors.background };
  useAppLifecycle();

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade', contentStyle }}>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
