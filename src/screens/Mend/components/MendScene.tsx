import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { Glow } from '@/components/Glow';
import { RaritySparkles } from '@/components/ItemShowcase/RaritySparkles';
import { useTheme } from '@/theme';

import { ADJACENT_BEAD, SCENE_HEIGHT, SCENE_WIDTH, SEAM_PATH, SHARDS } from '../beadGeometry';
import type { MendTimeline } from '../hooks/useMendTimeline';
import { GlazedBead, ShadedPath } from './GlazedBead';
import { GoldSeams, NEXT_LINK, PREVIOUS_LINK } from './GoldSeams';
import { SceneLayer } from './SceneLayer';

const MIN_WIDTH = 180;
const MAX_WIDTH = 440;
/** The window height that the scene leaves to the text, the card, the toast and the button. */
const RESERVED_HEIGHT = 450;
/** How far each shard starts from its joined position, in points. */
const SHARD_OFFSET = 13;

interface ShardProps {
  path: string;
  angle: number;
  color: string;
  join: SharedValue<number>;
}

function Shard({ path, angle, color, join }: ShardProps): ReactNode {
  const { colors } = useTheme();
  const style = useAnimatedStyle(() => {
    const offset = SHARD_OFFSET * (1 - join.get());
    return {
      transform: [
        { translateX: offset * Math.cos(angle) },
        { translateY: offset * Math.sin(angle) },
      ],
    };
  });

  return (
    <SceneLayer style={style}>
      <ShadedPath path={path} color={color} />
      <Path
        d={path}
        fill={colors.outline}
        fillOpacity={0.35}
        stroke={colors.shadow}
        strokeOpacity={0.4}
        strokeWidth={1.5}
      />
    </SceneLayer>
  );
}

interface MendSceneProps {
  color: string;
  /** False when the mended day is the task's first. */
  hasPreviousBead: boolean;
  timeline: MendTimeline;
}

/** A close-up of the chain: the broken bead closes, fills with gold and regains its glaze. */
export function MendScene({ color, hasPreviousBead, timeline }: MendSceneProps): ReactNode {
  const { join, flow, goldOpacity, finish, burst } = timeline;
  const { distance, radius } = ADJACENT_BEAD;
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const availableSize = Math.min(windowSize.width, windowSize.height - RESERVED_HEIGHT);
  const width = clamp(availableSize, MIN_WIDTH, MAX_WIDTH);
  const sparkleAreaSize = 0.64 * width;

  const goldStyle = useAnimatedStyle(() => ({ opacity: goldOpacity.get() }));
  const finishStyle = useAnimatedStyle(() => ({ opacity: finish.get() }));
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + 0.04 * Math.sin(Math.PI * burst.get()) }],
  }));
  const sparkleStyle = useAnimatedStyle(() => ({
    opacity: finish.get(),
    transform: [{ scale: interpolate(burst.get(), [0, 1], [0.6, 1]) }],
  }));

  return (
    <Animated.View
      accessible
      role="img"
      aria-label="A cracked bead, mended with gold"
      style={[styles.scene, { width }, pulseStyle]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, finishStyle]}>
        <Glow color={colors.gold} size={0.92 * width} opacity={0.9} />
      </Animated.View>
      <Animated.View style={[{ width: sparkleAreaSize, height: sparkleAreaSize }, sparkleStyle]}>
        <RaritySparkles rarity="legendary" artSize={sparkleAreaSize} />
      </Animated.View>
      <SceneLayer>
        <Path
          d={hasPreviousBead ? PREVIOUS_LINK.path + NEXT_LINK.path : NEXT_LINK.path}
          stroke={colors.outline}
          strokeWidth={3}
          strokeDasharray={[1, 6]}
        />
      </SceneLayer>
      {SHARDS.map((shard) => (
        <Shard key={shard.path} {...shard} color={color} join={join} />
      ))}
      <SceneLayer style={finishStyle}>
        <GlazedBead color={color} />
        <Path
          d={SEAM_PATH}
          transform="translate(0 1.5)"
          stroke={colors.shadow}
          strokeOpacity={0.25}
          strokeWidth={5}
          strokeLinecap="butt"
        />
      </SceneLayer>
      <SceneLayer style={goldStyle}>
        <GoldSeams hasPreviousBead={hasPreviousBead} flow={flow} />
      </SceneLayer>
      <SceneLayer>
        {hasPreviousBead && <GlazedBead color={color} centerX={-distance} radius={radius} />}
        <GlazedBead color={color} centerX={distance} radius={radius} />
      </SceneLayer>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scene: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: SCENE_WIDTH / SCENE_HEIGHT,
  },
});
