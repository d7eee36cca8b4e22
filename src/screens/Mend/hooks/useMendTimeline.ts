import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/store/hooks';

const JOIN_DELAY_MS = 350;
const FLOW_DELAY_MS = 850;
const FINISH_DELAY_MS = 1900;

// Under Reduce Motion, Reanimated skips the delays and the movements. The two opacity timings opt
// out of that, which leaves a cross-fade from the cracked bead to the mended one.
const JOIN_TIMING = { duration: 600, easing: Easing.inOut(Easing.cubic) };
const FLOW_TIMING = { duration: 1300, easing: Easing.inOut(Easing.sin) };
const GOLD_OPACITY_TIMING = { duration: 320, reduceMotion: ReduceMotion.Never };
const FINISH_TIMING = { duration: 600, reduceMotion: ReduceMotion.Never };
const BURST_TIMING = { duration: 900, easing: Easing.out(Easing.cubic) };

/** The progress of each phase, from 0 to 1. */
export interface MendTimeline {
  /** The shards move together. */
  join: SharedValue<number>;
  /** Gold runs from the previous bead through the cracks to the next bead. */
  flow: SharedValue<number>;
  goldOpacity: SharedValue<number>;
  /** The glaze, the glow and the new streak fade in. */
  finish: SharedValue<number>;
  /** The scene pulses and the sparkles move outwards. */
  burst: SharedValue<number>;
}

/** Plays the mend on the UI thread, with a haptic, and speaks `announcement` when it ends. */
export function useMendTimeline(announcement: string): MendTimeline {
  const { haptics } = useServices();
  const join = useSharedValue(0);
  const flow = useSharedValue(0);
  const goldOpacity = useSharedValue(0);
  const finish = useSharedValue(0);
  const burst = useSharedValue(0);

  useEffect(() => {
    function playHaptic(): void {
      haptics.playFeedback('success');
    }
    function announceMend(): void {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
    const flowAnimation = withTiming(1, FLOW_TIMING, (didFinish) => {
      if (didFinish) scheduleOnRN(playHaptic);
    });
    const finishAnimation = withTiming(1, FINISH_TIMING, (didFinish) => {
      if (didFinish) scheduleOnRN(announceMend);
    });

    join.set(withDelay(JOIN_DELAY_MS, withTiming(1, JOIN_TIMING)));
    flow.set(withDelay(FLOW_DELAY_MS, flowAnimation));
    goldOpacity.set(withDelay(FLOW_DELAY_MS, withTiming(1, GOLD_OPACITY_TIMING)));
    finish.set(withDelay(FINISH_DELAY_MS, finishAnimation));
    burst.set(withDelay(FINISH_DELAY_MS, withTiming(1, BURST_TIMING)));
  }, [announcement, haptics, join, flow, goldOpacity, finish, burst]);

  return { join, flow, goldOpacity, finish, burst };
}
