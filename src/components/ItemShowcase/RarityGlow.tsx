import type { ReactNode } from 'react';

import type { Rarity } from '@/lib/rewards/catalogue';
import { getTierIndex } from '@/lib/rewards/rarity';
import { RARITY_TINTS } from '@/theme/rewardColors';

import { Glow } from '../Glow';

export interface RarityEffectProps {
  rarity: Rarity;
  artSize: number;
}

/** The glow behind an item. Its diameter and opacity increase with `rarity`. */
export function RarityGlow({ rarity, artSize }: RarityEffectProps): ReactNode {
  const tierIndex = getTierIndex(rarity);
  return (
    <Glow
      color={RARITY_TINTS[rarity]}
      size={artSize * (1.3 + 0.06 * tierIndex)}
      opacity={0.4 + 0.07 * tierIndex}
    />
  );
}
