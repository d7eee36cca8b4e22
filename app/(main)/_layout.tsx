import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useReminderNavigation } from '@/components/useReminderNavigation';
import { useCheckInDraftRecovery } from '@/store/useCheckInDraftRecovery';
import { TRANSITION_DURATION_MS, useTheme } from '@/theme';

export const unstable_settings = { anchor: '(tabs)' };

// Forms are cards that slide up, not native modals, which would cover toasts and dialogs on iOS.
const ROUTE_ANIMATIONS: Partial<Record<string, NativeStackNavigationOptions['animation']>> = {
  'block-editor': 'slide_from_bottom',
  'check-in/[occurrenceId]': 'slide_from_bottom',
  'item/[itemId]': 'fade',
  mend: 'fade',
};

export default function MainLayout(): ReactNode {
  const contentStyle = { backgroundColor: useTheme().colors.background };
  const isMotionReduced = useReducedMotion();
  useReminderNavigation();
  useCheckInDraftRecovery();

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: isMotionReduced ? 'fade' : ROUTE_ANIMATIONS[route.name],
        animationDuration: TRANSITION_DURATION_MS,
        contentStyle,
      })}
    />
  );
}
