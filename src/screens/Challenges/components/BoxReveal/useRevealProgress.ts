import {
  clamp,
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
} from 'react-native-reanimated';

import type { Rarity } from '@/lib/rewards/catalogue';

import { getRevealTimeline } from './timeline';

/** Each value goes from 0 to 1 during its phase. `rise` is `open` with an ease-out curve. */
export type RevealProgress = Record<
  'entry' | 'shake' | 'open' | 'rise' | 'total',
  DerivedValue<number>
>;

function getFraction(timeMs: number, startMs: number, endMs: number): number {
  'worklet';
  return clamp((timeMs - startMs) / (endMs - startMs), 0, 1);
}

function applyEaseOut(fraction: number): number {
  'worklet';
  return 1 - (1 - fraction) ** 2;
}

export function useRevealProgress(elapsedMs: SharedValue<number>, rarity: Rarity): RevealProgress {
  const { shakeMs, openMs, restMs, endMs } = getRevealTimeline(rarity);
  const entry = useDerivedValue(() => applyEaseOut(getFraction(elapsedMs.get(), 0, shakeMs)));
  const shake = useDerivedValue(() => getFraction(elapsedMs.get(), shakeMs, openMs));
  const open = useDerivedValue(() => getFraction(elapsedMs.get(), openMs, restMs));
  const rise = useDerivedValue(() => applyEaseOut(open.get()));
  const total = useDerivedValue(() => getFraction(elapsedMs.get(), 0, endMs));
  return { entry, shake, open, rise, total };
}
