import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { ProgressBar } from '@/components/ProgressBar';
import { RecyclingList } from '@/components/RecyclingList';
import { useTabBarInset } from '@/components/TabBar';
import { Text } from '@/components/Text';
import { ITEM_DEFS, RARITIES, type Rarity } from '@/lib/rewards/catalogue';
import { listItemDefsByRarity, RARITY_LABELS, RARITY_WEIGHTS } from '@/lib/rewards/rarity';
import type { OwnedItem } from '@/lib/rewards/types';
import { GUTTER, LARGE_FONT_SCALE, MAX_CONTENT_WIDTH } from '@/theme';

import { EmptyCollectionCard } from './EmptyCollectionCard';
import { ItemTile, TILE_MARGIN } from './ItemTile';

const ART_WIDTH_RATIO = 0.66;

interface ItemGridProps {
  ownedItems: OwnedItem[];
  initialItemId: string | undefined;
}

export function ItemGrid({ ownedItems, initialItemId }: ItemGridProps): ReactNode {
  const paddingBottom = useTabBarInset();
  const { width, fontScale } = useWindowDimensions();
  const [rarityFilter, setRarityFilter] = useState<Rarity | null>(null);
  const [scrollItemId, setScrollItemId] = useState(initialItemId);

  const columnCount = fontScale < LARGE_FONT_SCALE ? 3 : 2;
  const artSize = Math.round((Math.min(width, MAX_CONTENT_WIDTH) / columnCount) * ART_WIDTH_RATIO);
  const ownedItemsById = new Map(ownedItems.map((ownedItem) => [ownedItem.itemId, ownedItem]));
  const items = rarityFilter ? listItemDefsByRarity(rarityFilter) : ITEM_DEFS;
  const foundCount = items.filter(({ id }) => ownedItemsById.has(id)).length;
  // One row stays visible above the item.
  const scrollIndex = items.findIndex(({ id }) => id === scrollItemId) - columnCount;

  function selectFilter(rarity: Rarity | null): void {
    setRarityFilter(rarity);
    setScrollItemId(undefined);
  }

  return (
    <>
      <View style={styles.controls}>
        <ProgressBar label="Pieces found" progress={ownedItems.length / ITEM_DEFS.length} />
        <ChipRow>
          {[null, ...RARITIES].map((rarity) => (
            <Chip
              key={rarity ?? 'all'}
              label={rarity ? RARITY_LABELS[rarity] : 'All'}
              isSelected={rarity === rarityFilter}
              onPress={() => selectFilter(rarity)}
            />
          ))}
        </ChipRow>
      </View>
      <RecyclingList
        // The key resets the scroll offset when the filter changes.
        key={rarityFilter}
        data={items}
        numColumns={columnCount}
        initialScrollIndex={scrollIndex > 0 ? scrollIndex : undefined}
        renderItem={({ item }) => (
          <ItemTile item={item} ownedItem={ownedItemsById.get(item.id)} artSize={artSize} />
        )}
        ListHeaderComponent={
          <>
            {ownedItems.length === 0 && <EmptyCollectionCard />}
            {rarityFilter && (
              <Text variant="caption" color="onSurfaceVariant" style={styles.filterSummary}>
                {foundCount} of {items.length} found · in {RARITY_WEIGHTS[rarityFilter]}% of boxes
              </Text>
            )}
          </>
        }
        contentContainerStyle={{ paddingHorizontal: GUTTER - TILE_MARGIN, paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 4 },
  filterSummary: { margin: TILE_MARGIN },
});
