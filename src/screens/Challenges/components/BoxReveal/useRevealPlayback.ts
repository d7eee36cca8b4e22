import range from 'lodash/range';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Rarity } from '@/lib/rewards/catalogue';
import { useServices } from '@/store/hooks';

import { getRevealTimeline, SHAKE_PERIOD_MS } from './timeline';

interface RevealPlayback {
  /** The position on the `RevealTimeline`. */
  elapsedMs: SharedValue<number>;
  isSkippable: boolean;
  isFinished: boolean;
  skipReveal: () => void;
}

/** Plays the timeline of `rarity` with its haptics, and speaks `announcement` at `restMs`. */
export function useRevealPlayback(rarity: Rarity, announcement: string): RevealPlayback {
  const { haptics } = useServices();
  const { shakeMs, openMs, restMs, endMs } = getRevealTimeline(rarity);
  const startMs = useReducedMotion() ? restMs : 0;
  const elapsedMs = useSharedValue(startMs);
  const [isSkippable, setIsSkippable] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  useEffect(() => {
    elapsedMs.set(withTiming(endMs, { duration: endMs - startMs, easing: Easing.linear }));
  }, [elapsedMs, startMs, endMs]);

  useEffect(() => {
    if (isFinished) return;
    const events = [
      // Until then a tap is the second half of a double tap on the box, not a request to skip.
      { timeMs: startMs + shakeMs, callback: () => setIsSkippable(true) },
      ...range(shakeMs, openMs, SHAKE_PERIOD_MS).map((timeMs) => ({
        timeMs,
        callback: () => haptics.playFeedback('selection'),
      })),
      { timeMs: openMs, callback: () => haptics.playFeedback('impact') },
      { timeMs: restMs, callback: () => haptics.playFeedback('success') },
      { timeMs: restMs, callback: () => AccessibilityInfo.announceForAccessibility(announcement) },
      { timeMs: endMs, callback: () => setIsFinished(true) },
    ];
    const timeoutIds = events
      .filter(({ timeMs }) => timeMs >= startMs)
      .map(({ timeMs, callback }) => setTimeout(callback, timeMs - startMs));
    return () => timeoutIds.forEach(clearTimeout);
  }, [isFinished, haptics, announcement, startMs, shakeMs, openMs, restMs, endMs]);

  return { elapsedMs, isSkippable, isFinished, skipReveal: () => setIsFinished(true) };
}
