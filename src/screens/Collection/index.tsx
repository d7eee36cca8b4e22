import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { Text } from '@/components/Text';
import { ITEM_DEFS } from '@/lib/rewards/catalogue';
import { useListOwnedItemsQuery } from '@/store/endpoints/rewards';

import { ItemGrid } from './components/ItemGrid';

/** A new `itemId` parameter clears the filter and scrolls to that item. */
export function CollectionScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  // Not skipped while the tab is hidden: no schedule write or check-in invalidates it.
  const ownedItemsQuery = useListOwnedItemsQuery(undefined);
  const ownedItems = ownedItemsQuery.data;

  return (
    <Screen>
      <TabHeader title="Collection">
        {ownedItems && (
          <Text color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
            <Text variant="bodyStrong" maxFontSizeMultiplier={1.4}>
              {ownedItems.length}
            </Text>{' '}
            of {ITEM_DEFS.length}
          </Text>
        )}
      </TabHeader>
      {ownedItems ? (
        <ItemGrid key={itemId} ownedItems={ownedItems} initialItemId={itemId} />
      ) : (
        <QueryFallback query={ownedItemsQuery} />
      )}
    </Screen>
  );
}
