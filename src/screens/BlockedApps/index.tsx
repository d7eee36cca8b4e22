import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigation';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useListInstalledAppsQuery } from '@/store/endpoints/blocker';

import { AppSelector } from './components/AppSelector';

function BlockedAppsContent(): ReactNode {
  const query = useListInstalledAppsQuery(undefined);

  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.length > 0) return <AppSelector apps={query.data} />;
  return (
    <EmptyState
      icon={LayoutGrid}
      title="No apps to block"
      message="Apps that you install appear here. Calls, settings and your home screen are never blocked."
      action={{ label: 'Back to Settings', variant: 'secondary', onPress: navigateBack }}
    />
  );
}

/** The app selector for Android, which has no system picker. */
export function BlockedAppsScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Blocked apps" />
      <BlockedAppsContent />
    </Screen>
  );
}
