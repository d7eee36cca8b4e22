import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useSetting } from '@/store/hooks';
import { useAppLifecycle } from '@/store/useAppLifecycle';
import { TRANSITION_DURATION_MS, useTheme } from '@/theme';

export { RouteErrorBoundary as ErrorBoundary } from '@/components/RouteErrorBoundary';

export const unstable_settings = { anchor: '(tabs)' };

// Forms are cards that slide up, not native modals, which would cover toasts and dialogs on iOS.
const ROUTE_ANIMATIONS: Partial<Record<string, NativeStackNavigationOptions['animation']>> = {
  '(tabs)': 'fade',
  'block-editor': 'slide_from_bottom',
  'check-in/[occurrenceId]': 'slide_from_bottom',
  'item/[itemId]': 'fade',
  mend: 'fade',
  onboarding: 'fade',
};

export default function RootLayout(): ReactNode {
  const isOnboarded = useSetting('onboarded');
  const contentStyle = { backgroundColor: useTheme().colors.background };
  const isMotionReduced = useReducedMotion();
  useAppLifecycle();

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: isMotionReduced ? 'fade' : ROUTE_ANIMATIONS[route.name],
        animationDuration: TRANSITION_DURATION_MS,
        contentStyle,
      })}
    >
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="block-editor" />
        <Stack.Screen name="blocked-apps" />
        <Stack.Screen name="challenges" />
        <Stack.Screen name="check-in/[occurrenceId]" />
        <Stack.Screen name="check-in-detail/[checkInId]" />
        <Stack.Screen name="goal/[taskId]" />
        <Stack.Screen name="item/[itemId]" />
        <Stack.Screen name="journal" />
        <Stack.Screen name="mend" />
        <Stack.Screen name="task/[taskId]" />
        <Stack.Screen name="tasks" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
