import times from 'lodash/times';

import type { StreakState } from '@/lib/streaks/types';

/** `pending` is a scheduled day without an outcome; `empty` pads a short chain. */
export type BeadState = StreakState | 'pending' | 'empty';

/** The bead radius in path units. The `viewBox` scales the paths to the displayed size. */
export const BEAD_RADIUS = 14;

/** Each shape is relative path data that starts at the centre of a bead. */
const SHAPES = {
  body: 'm-14 0a14 14 0 1 0 28 0a14 14 0 1 0-28 0z',
  shade: 'm9.9-9.9a14 14 0 0 1-19.8 19.8a14.6 14.6 0 0 0 19.8-19.8z',
  highlight: 'm-9.4-3.2a10 10 0 0 1 6.6-6.4',
  cracks:
    'm-5.4-12.2l2.8 4.4-.6 3.6 3.4 4-3.4 3.4-1 4-3 3.8m7.4-11.2l4.4 1.2 3.6-1.6 5 1.8m-8.6-.2l1.2 4.4 2.6 2',
  outline: 'm-13 0a13 13 0 1 0 26 0a13 13 0 1 0-26 0z',
  minus: 'm-4 0h8',
  dot: 'm-2.5 0a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0z',
};

/** Returns one path that draws `shape` on every bead whose state is in `matchingStates`. */
export function createBeadPath(
  states: readonly BeadState[],
  pitch: number,
  shape: keyof typeof SHAPES,
  matchingStates: readonly BeadState[],
): string {
  return states
    .map((state, index) =>
      matchingStates.includes(state) ? `M${index * pitch} 0${SHAPES[shape]}` : '',
    )
    .join('');
}

/** Returns the state that colours the link between two beads, or null when they have no link. */
function getLinkState(beads: readonly (BeadState | undefined)[]): BeadState | null {
  if (!beads.every((state) => state === 'done' || state === 'mended')) return null;
  return beads.includes('mended') ? 'mended' : 'done';
}

/** Returns one path with a centre-to-centre line for every link in `linkState`. */
export function createLinkPath(
  states: readonly BeadState[],
  pitch: number,
  linkState: 'done' | 'mended',
): string {
  return states
    .map((state, index) =>
      getLinkState([state, states[index + 1]]) === linkState ? `M${index * pitch} 0h${pitch}` : '',
    )
    .join('');
}

/** Appends `empty` to `states` until it has `minLength` elements. */
export function padStates(states: readonly BeadState[], minLength: number): BeadState[] {
  return times(Math.max(states.length, minLength), (index) => states[index] ?? 'empty');
}
