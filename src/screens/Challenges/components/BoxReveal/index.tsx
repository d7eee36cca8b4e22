import { router } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { PickRewardResult } from '@/commands/pickReward';
import { useShowcaseSize } from '@/components/ItemShowcase/useShowcaseSize';
import { Screen, useBottomInset } from '@/components/Screen';
import { Text } from '@/components/Text';
import { formatPickOutcome } from '@/lib/rewards/formatPickOutcome';
import { RARITY_LABELS } from '@/lib/rewards/rarity';
import { useListOwnedItemsQuery } from '@/store/endpoints/rewards';
import { GUTTER, TRANSITION_DURATION_MS } from '@/theme';

import { OpeningBox } from './OpeningBox';
import { RevealCaption } from './RevealCaption';
import { RevealEffects } from './RevealEffects';
import { useRevealPlayback } from './useRevealPlayback';
import { useRevealProgress } from './useRevealProgress';

/** The height of Item Detail's header, which aligns the item on the two screens. */
const TOP_PADDING = 56;
/** Item Detail is opaque by then. */
const CLOSE_DELAY_MS = 2 * TRANSITION_DURATION_MS;
const FADE_CONFIG = { duration: TRANSITION_DURATION_MS, reduceMotion: ReduceMotion.Never };

interface BoxRevealProps {
  reward: PickRewardResult;
  onClose: () => void;
}

/** Covers the screen, opens the picked box, and then opens Item Detail. A tap skips to the end. */
export function BoxReveal({ reward, onClose }: BoxRevealProps): ReactNode {
  const { id: itemId, name, rarity } = reward.item;
  const announcement = `${name}, ${RARITY_LABELS[rarity]}. ${formatPickOutcome(reward.ownedCount)}.`;
  const { elapsedMs, isSkippable, isFinished, skipReveal } = useRevealPlayback(
    rarity,
    announcement,
  );
  const progress = useRevealProgress(elapsedMs, rarity);
  const artSize = useShowcaseSize();
  const paddingBottom = useBottomInset() + GUTTER;

  // Loads Item Detail's data in advance, so that it fades in without an empty frame.
  useListOwnedItemsQuery(undefined);

  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, FADE_CONFIG)), [opacity]);

  const closeReveal = useEffectEvent(onClose);
  useEffect(() => {
    if (!isFinished) return;
    router.navigate({ pathname: '/item/[itemId]', params: { itemId, source: 'reveal' } });
    const timeoutId = setTimeout(() => closeReveal(), CLOSE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isFinished, itemId]);

  return (
    <Animated.View
      role="dialog"
      aria-label="Opening your box"
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      <Screen>
        <View aria-hidden style={[styles.content, { paddingBottom }]}>
          <View>
            <RevealEffects rarity={rarity} artSize={artSize} progress={progress} />
            <OpeningBox reward={reward} artSize={artSize} progress={progress} />
          </View>
          <RevealCaption reward={reward} progress={progress} />
          <Text variant="caption" color="onSurfaceVariant" style={styles.hint}>
            Tap to skip
          </Text>
        </View>
      </Screen>
      <Pressable
        role="button"
        aria-label="Skip"
        disabled={!isSkippable}
        onPress={skipReveal}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    gap: GUTTER,
    paddingHorizontal: GUTTER,
    paddingTop: TOP_PADDING,
  },
  hint: { marginTop: 'auto' },
});
