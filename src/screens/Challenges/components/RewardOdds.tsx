import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { RARITIES } from '@/lib/rewards/catalogue';
import { RARITY_LABELS, RARITY_WEIGHTS } from '@/lib/rewards/rarity';

export function RewardOdds(): ReactNode {
  return (
    <View accessible style={styles.container}>
      <Text variant="label" color="onSurfaceVariant" isCentered>
        The odds in every box
      </Text>
      <View style={styles.list}>
        {RARITIES.map((rarity) => (
          <Text key={rarity} variant="captionStrong" color={rarity}>
            {RARITY_LABELS[rarity]} {RARITY_WEIGHTS[rarity]}%
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', gap: 6, maxWidth: 320 },
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 12,
    rowGap: 2,
  },
});
