import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function OverviewScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Overview" />
      <EmptyState
        icon={ChartColumn}
        title="No check-ins in this window"
        message="Check in to a block to see your time here."
      />
    </Screen>
  );
}
