import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useAppDispatch } from '@/store/hooks';
import { updateSettings } from '@/store/slices/settings';

export function OnboardingScreen(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Screen>
      <EmptyState
        title="Goldseam"
        message="Plan your day in blocks, and check in as each one starts."
        action={{ label: 'Continue', onPress: () => dispatch(updateSettings({ onboarded: true })) }}
      />
    </Screen>
  );
}
