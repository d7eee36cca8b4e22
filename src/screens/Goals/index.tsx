import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function GoalsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Goals" />
      <EmptyState
        icon={Flag}
        title="Pin a task as a goal"
        message="Follow its streak and every check-in here."
      />
    </Screen>
  );
}
