import type { Rarity } from '@/lib/rewards/catalogue';
import { getTierIndex } from '@/lib/rewards/rarity';

export const SHAKE_PERIOD_MS = 300;

/** The start of each phase, in milliseconds since the pick. */
interface RevealTimeline {
  /** The box has reached the centre and shakes. */
  shakeMs: number;
  /** The lid lifts and the item rises. */
  openMs: number;
  /** The item is at rest, with its name below it. */
  restMs: number;
  /** Item Detail opens. */
  endMs: number;
}

/** Returns a timeline whose phases are longer for a higher `rarity`. */
export function getRevealTimeline(rarity: Rarity): RevealTimeline {
  const tierIndex = getTierIndex(rarity);
  const shakeMs = 320;
  const openMs = shakeMs + SHAKE_PERIOD_MS * (2 + tierIndex);
  const restMs = openMs + 800 + 100 * tierIndex;
  const endMs = restMs + 1400 + 100 * tierIndex;
  return { shakeMs, openMs, restMs, endMs };
}
