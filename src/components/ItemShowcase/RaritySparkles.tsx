import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getTierIndex } from '@/lib/rewards/rarity';
import { RARITY_TINTS } from '@/theme/rewardColors';

import type { RarityEffectProps } from './RarityGlow';

const SPARKLE_COUNT_PER_TIER = 2;

/** Returns the path of a four-pointed star centred on `x`, `y`. */
function createSparklePath(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y}`;
  return `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}Z`;
}

const SPARKLE_PATHS = [
  createSparklePath(92, 14, 6),
  createSparklePath(5, 76, 3.5),
  createSparklePath(8, 20, 4.5),
  createSparklePath(95, 80, 4),
  createSparklePath(27, 4, 3),
  createSparklePath(97, 36, 2.5),
  createSparklePath(74, 3, 2.5),
  createSparklePath(2.5, 44, 2.5),
  createSparklePath(14, 91, 2.5),
  createSparklePath(86, 94, 2),
];

/** Stars around an item's art. Their number increases with `rarity`. */
export function RaritySparkles({ rarity, artSize }: RarityEffectProps): ReactNode {
  const sparkleCount = (getTierIndex(rarity) + 1) * SPARKLE_COUNT_PER_TIER;
  return (
    <Svg
      aria-hidden
      width={artSize}
      height={artSize}
      viewBox="0 0 100 100"
      style={StyleSheet.absoluteFill}
    >
      <Path d={SPARKLE_PATHS.slice(0, sparkleCount).join('')} fill={RARITY_TINTS[rarity]} />
    </Svg>
  );
}
