import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import type { ItemDef } from '@/lib/rewards/catalogue';
import { useTheme } from '@/theme';

import { ART_SOURCES } from './artSources';

interface ItemArtProps {
  item: ItemDef;
  /** Width and height in points. */
  size: number;
  isSilhouette?: boolean;
}

/** Decorative: the caller provides the item's accessible name. */
export function ItemArt({ item, size, isSilhouette = false }: ItemArtProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Image
      source={ART_SOURCES[item.art]}
      // Without it, a recycled list cell shows its previous item until the new image is decoded.
      recyclingKey={item.id}
      tintColor={isSilhouette ? colors.silhouette : null}
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
