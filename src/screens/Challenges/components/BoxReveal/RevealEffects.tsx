import times from 'lodash/times';
import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { type RarityEffectProps, RarityGlow } from '@/components/ItemShowcase/RarityGlow';
import { RaritySparkles } from '@/components/ItemShowcase/RaritySparkles';
import { getTierIndex } from '@/lib/rewards/rarity';
import { RADIUS } from '@/theme';
import { RARITY_TINTS } from '@/theme/rewardColors';

import { BOX_OFFSET_RATIO } from './OpeningBox';
import type { RevealProgress } from './useRevealProgress';

const RAYS_SCALE = 1.9;

/** Returns the path of `rayCount` sectors around the origin, with equal gaps between them. */
function createRaysPath(rayCount: number): string {
  const points = times(rayCount * 2, (index) => {
    const angle = (index * Math.PI) / rayCount;
    return `${(50 * Math.cos(angle)).toFixed(1)} ${(50 * Math.sin(angle)).toFixed(1)}`;
  });
  return points.map((point, index) => (index % 2 === 0 ? `M0 0 ${point}` : ` ${point}Z`)).join('');
}

function Rays({ rarity, artSize }: RarityEffectProps): ReactNode {
  const gradientId = useId();
  const tierIndex = getTierIndex(rarity);
  const size = artSize * RAYS_SCALE;

  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" style={styles.rays}>
      <Defs>
        <RadialGradient id={gradientId} cx={0} cy={0} r={50} gradientUnits="userSpaceOnUse">
          <Stop
            offset={0.2}
            stopColor={RARITY_TINTS[rarity]}
            stopOpacity={0.14 + 0.06 * tierIndex}
          />
          <Stop offset={1} stopColor={RARITY_TINTS[rarity]} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={createRaysPath(8 + 2 * tierIndex)} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

interface RevealEffectsProps extends RarityEffectProps {
  progress: RevealProgress;
}

/** The light behind the item: it builds up around the shaking box and expands as the lid lifts. */
export function RevealEffects({ rarity, artSize, progress }: RevealEffectsProps): ReactNode {
  const { shake, rise, total } = progress;
  const boxOffset = artSize * BOX_OFFSET_RATIO;

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: boxOffset * (1 - rise.get()) }],
  }));
  const glowStyle = useAnimatedStyle(() => ({
    opacity: shake.get(),
    transform: [{ scale: interpolate(rise.get(), [0, 0.6, 1], [0.85, 1.5, 1]) }],
  }));
  const raysStyle = useAnimatedStyle(() => ({
    opacity: rise.get(),
    transform: [{ scale: 0.4 + 0.6 * rise.get() }, { rotate: `${total.get() * 50}deg` }],
  }));
  const ringStyle = useAnimatedStyle(() => ({
    opacity: interpolate(rise.get(), [0, 0.1, 1], [0, 0.9, 0]),
    transform: [{ scale: 0.3 + 1.5 * rise.get() }],
  }));
  const sparklesStyle = useAnimatedStyle(() => ({
    opacity: rise.get(),
    transform: [{ scale: interpolate(rise.get(), [0, 0.9, 1], [0.2, 1.12, 1]) }],
  }));

  return (
    <Animated.View style={[styles.layer, positionStyle]}>
      <Animated.View style={[styles.layer, raysStyle]}>
        <Rays rarity={rarity} artSize={artSize} />
      </Animated.View>
      <Animated.View style={[styles.layer, glowStyle]}>
        <RarityGlow rarity={rarity} artSize={artSize} />
      </Animated.View>
      <Animated.View
        style={[styles.layer, styles.ring, { borderColor: RARITY_TINTS[rarity] }, ringStyle]}
      />
      <Animated.View style={[styles.layer, sparklesStyle]}>
        <RaritySparkles rarity={rarity} artSize={artSize} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  rays: { flexShrink: 0 },
  ring: { borderWidth: 3, borderRadius: RADIUS.pill },
});
