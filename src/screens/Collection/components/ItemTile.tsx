import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ItemArt } from '@/components/ItemArt';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { toLocalDate } from '@/lib/date/localDate';
import type { ItemDef } from '@/lib/rewards/catalogue';
import { RARITY_LABELS } from '@/lib/rewards/rarity';
import type { OwnedItem } from '@/lib/rewards/types';
import { useToday } from '@/store/hooks';
import { applyOpacity, createStyleHook, RADIUS } from '@/theme';
import { RARITY_TINTS } from '@/theme/rewardColors';

export const TILE_MARGIN = 4;

interface ItemTileProps {
  item: ItemDef;
  ownedItem: OwnedItem | undefined;
  artSize: number;
}

/** The count of a duplicate, or "New" on the day on which the item was first obtained. */
function TileBadge({ ownedItem }: { ownedItem: OwnedItem }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const isDuplicate = ownedItem.count > 1;
  if (!isDuplicate && toLocalDate(new Date(ownedItem.firstObtainedAt)) !== today) return null;

  return (
    <Text
      variant="small"
      color={isDuplicate ? 'onSurface' : 'onPrimary'}
      style={[styles.badge, !isDuplicate && styles.newBadge]}
    >
      {isDuplicate ? `×${ownedItem.count}` : 'New'}
    </Text>
  );
}

export function ItemTile({ item, ownedItem, artSize }: ItemTileProps): ReactNode {
  const styles = useStyles();
  const name = ownedItem ? item.name : 'Undiscovered';
  const label = `${name}, ${RARITY_LABELS[item.rarity]}`;
  const tint = RARITY_TINTS[item.rarity];

  return (
    <Touchable
      aria-label={ownedItem ? `${label}, ${ownedItem.count} owned` : label}
      onPress={() => router.navigate(`/item/${item.id}`)}
      style={[styles.tile, ownedItem && styles.ownedTile]}
    >
      {ownedItem && (
        <LinearGradient
          colors={[applyOpacity(tint, 0.3), applyOpacity(tint, 0)]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ItemArt item={item} size={artSize} isSilhouette={!ownedItem} />
      <Text
        variant={ownedItem ? 'captionStrong' : 'small'}
        color={ownedItem ? 'onSurface' : 'onSurfaceVariant'}
        isCentered
        maxFontSizeMultiplier={1.6}
        style={styles.name}
      >
        {name}
      </Text>
      <Text variant="small" color={item.rarity}>
        {RARITY_LABELS[item.rarity]}
      </Text>
      {ownedItem && <TileBadge ownedItem={ownedItem} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    margin: TILE_MARGIN,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  ownedTile: { backgroundColor: colors.surface },
  name: { marginVertical: 'auto', fontSize: 12, lineHeight: 16 },
  badge: {
    position: 'absolute',
    top: 6,
    right: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.block,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  newBadge: { backgroundColor: colors.primary },
}));
