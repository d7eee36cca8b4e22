import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ItemArt } from '@/components/ItemArt';
import { ItemHeading } from '@/components/ItemShowcase/ItemHeading';
import { RarityGlow } from '@/components/ItemShowcase/RarityGlow';
import { RaritySparkles } from '@/components/ItemShowcase/RaritySparkles';
import { useShowcaseSize } from '@/components/ItemShowcase/useShowcaseSize';
import { Screen, useBottomInset } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import type { ItemDef, Rarity } from '@/lib/rewards/catalogue';
import { RARITY_LABELS, RARITY_WEIGHTS } from '@/lib/rewards/rarity';
import type { OwnedItem } from '@/lib/rewards/types';
import { GUTTER } from '@/theme';

import { OwnershipCard } from './OwnershipCard';

interface ItemContentProps {
  item: ItemDef;
  ownedItem: OwnedItem | undefined;
  isAfterReveal: boolean;
}

function formatEarningHint(rarity: Rarity): string {
  return `Finish a day’s three challenges to open a box. ${RARITY_LABELS[rarity]} pieces turn up in ${RARITY_WEIGHTS[rarity]}% of boxes.`;
}

export function ItemContent({ item, ownedItem, isAfterReveal }: ItemContentProps): ReactNode {
  const artSize = useShowcaseSize();
  const paddingBottom = useBottomInset();

  function showCollection(): void {
    router.dismissTo({ pathname: '/collection', params: isAfterReveal ? { itemId: item.id } : {} });
  }

  return (
    <Screen>
      {/* The header scrolls with the content, because the scroll view's edge would clip the glow. */}
      <ScrollView>
        <StackHeader exitButton="close" />
        <View style={styles.art}>
          {ownedItem && <RarityGlow rarity={item.rarity} artSize={artSize} />}
          {ownedItem && <RaritySparkles rarity={item.rarity} artSize={artSize} />}
          <ItemArt item={item} size={artSize} isSilhouette={!ownedItem} />
        </View>
        <View style={styles.details}>
          <ItemHeading name={ownedItem ? item.name : 'Undiscovered'} rarity={item.rarity} />
          <Text color="onSurfaceVariant" isCentered>
            {ownedItem ? item.description : formatEarningHint(item.rarity)}
          </Text>
          {ownedItem && <OwnershipCard ownedItem={ownedItem} isAfterReveal={isAfterReveal} />}
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom }]}>
        {ownedItem ? (
          <Button label="See collection" onPress={showCollection} />
        ) : (
          <Button label="See today’s challenges" onPress={() => router.replace('/challenges')} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  art: { alignSelf: 'center' },
  details: { gap: 8, padding: GUTTER },
  footer: { paddingHorizontal: GUTTER, paddingTop: 8 },
});
