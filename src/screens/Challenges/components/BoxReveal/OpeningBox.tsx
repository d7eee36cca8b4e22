import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import type { PickRewardResult } from '@/commands/pickReward';
import { ItemArt } from '@/components/ItemArt';

import { BoxBack, BoxCanvas, BoxFront, BoxLid } from '../BoxArt';
import { getRevealTimeline, SHAKE_PERIOD_MS } from './timeline';
import type { RevealProgress } from './useRevealProgress';

/** The distance from the item's final centre down to the centre of the box, over `artSize`. */
export const BOX_OFFSET_RATIO = 0.55;
const MAX_SHAKE_DEGREES = 11;

interface OpeningBoxProps {
  reward: PickRewardResult;
  artSize: number;
  progress: RevealProgress;
}

/** The picked box and the item that rises from it. At rest, the item fills the square parent. */
export function OpeningBox({ reward, artSize, progress }: OpeningBoxProps): ReactNode {
  const { boxIndex, item } = reward;
  const { entry, shake, open, rise } = progress;
  const { shakeMs, openMs } = getRevealTimeline(item.rarity);
  const shakeCount = (openMs - shakeMs) / SHAKE_PERIOD_MS;
  const boxOffset = artSize * BOX_OFFSET_RATIO;

  const boxStyle = useAnimatedStyle(() => {
    // The box enters from the direction of its cell in the row of three.
    const entryDistance = artSize * 0.4 * (1 - entry.get());
    const exitDistance = interpolate(open.get(), [0, 0.25, 1], [0, 0, artSize * 0.5]);
    const amplitude = MAX_SHAKE_DEGREES * (0.4 + 0.6 * shake.get());
    return {
      opacity: interpolate(open.get(), [0.4, 0.7], [1, 0], 'clamp'),
      transform: [
        { translateX: (boxIndex - 1) * entryDistance },
        { translateY: boxOffset + 1.5 * entryDistance + exitDistance },
        { scale: 0.48 + 0.42 * entry.get() + 0.1 * shake.get() },
        {
          rotate: `${(amplitude * Math.sin(2 * Math.PI * shakeCount * shake.get())).toFixed(2)}deg`,
        },
      ],
    };
  });
  const lidStyle = useAnimatedStyle(() => {
    const lift = interpolate(rise.get(), [0, 0.65], [0, 1], 'clamp');
    return {
      opacity: interpolate(lift, [0.6, 1], [1, 0], 'clamp'),
      transform: [
        { translateX: artSize * 0.35 * lift ** 2 },
        { translateY: -artSize * 0.9 * lift },
        { rotate: `${35 * lift}deg` },
      ],
    };
  });
  const itemStyle = useAnimatedStyle(() => ({
    opacity: open.get() > 0 ? 1 : 0,
    transform: [
      { translateY: (boxOffset + artSize * 0.1) * (1 - rise.get()) },
      { scale: interpolate(rise.get(), [0, 0.4, 0.94, 1], [0.3, 0.45, 1.05, 1]) },
    ],
  }));

  return (
    <>
      <Animated.View style={[styles.box, boxStyle]}>
        <BoxCanvas>
          <BoxBack />
        </BoxCanvas>
      </Animated.View>
      <Animated.View style={itemStyle}>
        <ItemArt item={item} size={artSize} />
      </Animated.View>
      <Animated.View style={[styles.box, boxStyle]}>
        <BoxCanvas>
          <BoxFront boxIndex={boxIndex} />
        </BoxCanvas>
        <Animated.View style={[StyleSheet.absoluteFill, lidStyle]}>
          <BoxCanvas>
            <BoxLid boxIndex={boxIndex} />
          </BoxCanvas>
        </Animated.View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({ box: { position: 'absolute', inset: '10%' } });
