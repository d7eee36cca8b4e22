import Amphora from 'lucide-react-native/icons/amphora';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function CollectionScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Collection" />
      <EmptyState
        icon={Amphora}
        title="Nothing collected yet"
        message="Finish the day’s challenges to open a box."
      />
    </Screen>
  );
}
