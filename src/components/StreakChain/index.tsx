import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, type PathProps, Stop } from 'react-native-svg';

import { useTheme } from '@/theme';

import { BEAD_RADIUS, type BeadState, createBeadPath, createLinkPath } from './chainPaths';

export type { BeadState };

interface StreakChainProps {
  /** One bead for each element, oldest first. */
  states: readonly BeadState[];
  /** The task's colour. */
  color: string;
  /** The accessible name. Omitted inside a control that has its own. */
  label?: string;
  beadSize?: number;
  gap?: number;
  /** The last bead of a chain drawn to the left. Adds the gap and link that join the two chains. */
  previousState?: BeadState;
}

/** A row of beads. Beads in one state share a path, so the element count has a fixed maximum. */
export function StreakChain({
  states,
  color,
  label,
  beadSize = 28,
  gap = 6,
  previousState,
}: StreakChainProps): ReactNode {
  const { colors } = useTheme();
  // Gradient ids are global in a document, and hidden screens stay mounted.
  const goldId = useId();
  const glazeId = useId();

  const beads = previousState ? [previousState, ...states] : states;
  const width = states.length * (beadSize + gap) - (previousState ? 0 : gap);
  const unitsPerPoint = (2 * BEAD_RADIUS) / beadSize;
  const pitch = (beadSize + gap) * unitsPerPoint;
  const minX = previousState ? BEAD_RADIUS : -BEAD_RADIUS;
  const doneBodies = createBeadPath(beads, pitch, 'body', ['done']);

  const layers: Record<string, PathProps> = {
    doneLinks: { d: createLinkPath(beads, pitch, 'done'), stroke: color, strokeWidth: 4 },
    mendedLinks: {
      d: createLinkPath(beads, pitch, 'mended'),
      stroke: colors.goldEnd,
      strokeWidth: 4,
    },
    doneBodies: { d: doneBodies, fill: color },
    glaze: { d: doneBodies, fill: `url(#${glazeId})` },
    mendedBodies: { d: createBeadPath(beads, pitch, 'body', ['mended']), fill: `url(#${goldId})` },
    shades: {
      d: createBeadPath(beads, pitch, 'shade', ['done', 'mended']),
      fill: colors.shadow,
      fillOpacity: 0.12,
    },
    highlights: {
      d: createBeadPath(beads, pitch, 'highlight', ['done']),
      stroke: colors.onTaskColor,
      strokeOpacity: 0.5,
      strokeWidth: 2,
    },
    cracks: {
      d: createBeadPath(beads, pitch, 'cracks', ['mended']),
      stroke: colors.onTaskColor,
      strokeOpacity: 0.9,
    },
    missedOutlines: {
      d: createBeadPath(beads, pitch, 'outline', ['missed']),
      stroke: colors.outline,
    },
    missedMarks: {
      d: createBeadPath(beads, pitch, 'minus', ['missed']),
      stroke: colors.onSurfaceVariant,
    },
    pendingOutlines: {
      d: createBeadPath(beads, pitch, 'outline', ['pending']),
      stroke: color,
      strokeWidth: 1.8,
      strokeDasharray: [2.8, 4],
    },
    emptyDots: { d: createBeadPath(beads, pitch, 'dot', ['empty']), fill: colors.silhouette },
  };

  return (
    <View
      role="img"
      accessible={label !== undefined}
      aria-label={label}
      aria-hidden={label === undefined}
    >
      <Svg
        width={width}
        height={beadSize}
        viewBox={`${minX} ${-BEAD_RADIUS} ${width * unitsPerPoint} ${2 * BEAD_RADIUS}`}
        fill="none"
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Defs>
          <LinearGradient id={goldId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.gold} />
            <Stop offset={1} stopColor={colors.goldEnd} />
          </LinearGradient>
          <LinearGradient id={glazeId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.onTaskColor} stopOpacity={0.2} />
            <Stop offset={0.6} stopColor={colors.onTaskColor} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {Object.entries(layers).map(([name, layer]) =>
          layer.d ? <Path key={name} {...layer} /> : null,
        )}
      </Svg>
    </View>
  );
}
