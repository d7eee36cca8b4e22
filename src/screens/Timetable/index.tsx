import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function TimetableScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Today" />
      <EmptyState
        icon={Pointer}
        title="Drag to create your first block"
        message="Touch a time, hold a moment, then pull down"
      />
    </Screen>
  );
}
