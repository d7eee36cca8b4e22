import times from 'lodash/times';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Rarity } from '@/lib/rewards/catalogue';
import { getTierIndex, RARITY_LABELS } from '@/lib/rewards/rarity';
import { applyOpacity, RADIUS, useTheme } from '@/theme';
import { RARITY_TINTS } from '@/theme/rewardColors';

import { Text } from '../Text';

const DIAMOND_SIZE = 12;

/** An item's name below a badge that shows its rarity as a label and as one to five diamonds. */
export function ItemHeading({ name, rarity }: { name: string; rarity: Rarity }): ReactNode {
  const { colors } = useTheme();
  const borderColor = applyOpacity(RARITY_TINTS[rarity], 0.5);
  const diamondPaths = times(
    getTierIndex(rarity) + 1,
    (index) => `M${index * DIAMOND_SIZE} 6l5.5-5.5 5.5 5.5-5.5 5.5Z`,
  );

  return (
    <View style={styles.container}>
      <View style={[styles.badgeBase, { borderColor, backgroundColor: colors.surface }]}>
        <View style={[styles.badge, { backgroundColor: applyOpacity(RARITY_TINTS[rarity], 0.16) }]}>
          <Svg aria-hidden width={diamondPaths.length * DIAMOND_SIZE} height={DIAMOND_SIZE}>
            <Path d={diamondPaths.join('')} fill={colors[rarity]} />
          </Svg>
          <Text variant="captionStrong" color={rarity}>
            {RARITY_LABELS[rarity]}
          </Text>
        </View>
      </View>
      <Text role="heading" variant="titleLarge" isCentered>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 8 },
  // An opaque base keeps the label's contrast independent of the glow behind it.
  badgeBase: { borderWidth: 1, borderRadius: RADIUS.pill },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
});
