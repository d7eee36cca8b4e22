import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import type { PickRewardResult } from '@/commands/pickReward';
import { Card } from '@/components/Card';
import { ItemHeading } from '@/components/ItemShowcase/ItemHeading';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { ITEM_DEFS } from '@/lib/rewards/catalogue';
import { formatPickOutcome } from '@/lib/rewards/formatPickOutcome';

import type { RevealProgress } from './useRevealProgress';

const ENTRY_OFFSET = 16;

interface RevealCaptionProps {
  reward: PickRewardResult;
  progress: RevealProgress;
}

/** The item's rarity and name, and its effect on the collection. It replaces the fading box. */
export function RevealCaption({ reward, progress: { open } }: RevealCaptionProps): ReactNode {
  const { item, ownedCount, collectionSize } = reward;
  const entryStyle = useAnimatedStyle(() => {
    const opacity = interpolate(open.get(), [0.7, 1], [0, 1], 'clamp');
    return { opacity, transform: [{ translateY: ENTRY_OFFSET * (1 - opacity) }] };
  });

  return (
    <Animated.View style={[styles.container, entryStyle]}>
      <ItemHeading name={item.name} rarity={item.rarity} />
      <Card style={styles.card}>
        <Text variant="titleSmall" isCentered>
          {formatPickOutcome(ownedCount)}
        </Text>
        <ProgressBar label="Collection" progress={collectionSize / ITEM_DEFS.length} />
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          {collectionSize} of {ITEM_DEFS.length} pieces found
        </Text>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: 20 },
  card: { alignSelf: 'center', gap: 10, width: '100%', maxWidth: 300 },
});
