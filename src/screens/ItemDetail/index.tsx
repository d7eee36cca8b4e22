import { router, useLocalSearchParams } from 'expo-router';
import Amphora from 'lucide-react-native/icons/amphora';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { findItemDef } from '@/lib/rewards/catalogue';
import { useListOwnedItemsQuery } from '@/store/endpoints/rewards';

import { ItemContent } from './components/ItemContent';

export function ItemDetailScreen(): ReactNode {
  const { itemId, source } = useLocalSearchParams<{ itemId: string; source?: 'reveal' }>();
  const ownedItemsQuery = useListOwnedItemsQuery(undefined);
  const item = findItemDef(itemId);

  if (item && ownedItemsQuery.data) {
    const ownedItem = ownedItemsQuery.data.find((candidate) => candidate.itemId === itemId);
    return <ItemContent item={item} ownedItem={ownedItem} isAfterReveal={source === 'reveal'} />;
  }

  return (
    <Screen>
      <StackHeader exitButton="close" />
      {item ? (
        <QueryFallback query={ownedItemsQuery} />
      ) : (
        <EmptyState
          icon={Amphora}
          title="No such piece"
          message="That link doesn’t match anything in the catalogue."
          action={{ label: 'See collection', onPress: () => router.dismissTo('/collection') }}
        />
      )}
    </Screen>
  );
}
