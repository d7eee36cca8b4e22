import type { ReactNode } from 'react';
import Animated, {
  Extrapolation,
  interpolate,
  type SharedValue,
  useAnimatedProps,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { ADJACENT_BEAD, BEAD_RADIUS, SEAM_LENGTH, SEAM_PATH } from '../beadGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const LINK_LENGTH = ADJACENT_BEAD.distance - ADJACENT_BEAD.radius - BEAD_RADIUS;

interface Seam {
  path: string;
  length: number;
  width: number;
  /** The values of `flow` at which the gold enters and fills `path`. */
  flowRange: [number, number];
}

export const PREVIOUS_LINK: Seam = {
  path: `M${-BEAD_RADIUS - LINK_LENGTH} 0h${LINK_LENGTH}`,
  length: LINK_LENGTH,
  width: 9,
  flowRange: [0, 0.12],
};
export const NEXT_LINK: Seam = {
  ...PREVIOUS_LINK,
  path: `M${BEAD_RADIUS} 0h${LINK_LENGTH}`,
  flowRange: [0.85, 1],
};
const CRACKS: Seam = { path: SEAM_PATH, length: SEAM_LENGTH, width: 5.4, flowRange: [0.12, 1] };

interface GoldStrokeProps {
  seam: Seam;
  color: string;
  widthFactor: number;
  flow: SharedValue<number>;
}

function GoldStroke({ seam, color, widthFactor, flow }: GoldStrokeProps): ReactNode {
  const { path, length, width, flowRange } = seam;
  // The dash starts 1 unit before the path, where its round cap is not drawn.
  const hiddenOffset = length + 1;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: interpolate(flow.get(), flowRange, [hiddenOffset, 0], Extrapolation.CLAMP),
  }));

  return (
    <AnimatedPath
      d={path}
      stroke={color}
      strokeWidth={width * widthFactor}
      strokeDasharray={[length, 2 * length]}
      animatedProps={animatedProps}
    />
  );
}

interface GoldSeamsProps {
  hasPreviousBead: boolean;
  flow: SharedValue<number>;
}

/** Each seam is a dark stroke below a narrower light one, which makes it look raised. */
export function GoldSeams({ hasPreviousBead, flow }: GoldSeamsProps): ReactNode {
  const { colors } = useTheme();
  const seams = hasPreviousBead ? [PREVIOUS_LINK, CRACKS, NEXT_LINK] : [CRACKS, NEXT_LINK];
  const strokes = [
    { color: colors.goldEnd, widthFactor: 1 },
    { color: colors.gold, widthFactor: 0.66 },
  ];

  return strokes.flatMap((stroke) =>
    seams.map((seam) => (
      <GoldStroke key={stroke.color + seam.path} seam={seam} flow={flow} {...stroke} />
    )),
  );
}
