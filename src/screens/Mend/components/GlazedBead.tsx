import { type ReactNode, useId } from 'react';
import { Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/theme';

import { BEAD_RADIUS } from '../beadGeometry';

const CIRCLE_PATH = 'M-100 0a100 100 0 1 0 200 0a100 100 0 1 0-200 0z';
const HIGHLIGHT_PATH = 'M-78-32A84 84 0 0 1-54-64M-20-81A84 84 0 0 1-8-83';
const REFLECTION_PATH = 'M88 28A92 92 0 0 1 10 92A118 118 0 0 0 88 28z';
const SPECKLE_PATH =
  'M-62 34h.1M-44 58h.1M-32 24h.1M-74 16h.1M-14-44h.1M10-66h.1M22-30h.1M30-78h.1M72-34h.1M64 32h.1M36 34h.1M14 72h.1M-60-28h.1M2-24h.1';

/** Fills `path`, a region of a bead centred on the origin, with `color` shaded as a sphere. */
export function ShadedPath({ path, color }: { path: string; color: string }): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={-34} cy={-42} r={160}>
          <Stop offset={0} stopColor={colors.onTaskColor} stopOpacity={0.4} />
          <Stop offset={0.48} stopColor={colors.onTaskColor} stopOpacity={0} />
          <Stop offset={0.5} stopColor={colors.shadow} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.shadow} stopOpacity={0.48} />
        </RadialGradient>
      </Defs>
      <Path d={path} fill={color} />
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}

interface GlazedBeadProps {
  color: string;
  centerX?: number;
  radius?: number;
}

export function GlazedBead({
  color,
  centerX = 0,
  radius = BEAD_RADIUS,
}: GlazedBeadProps): ReactNode {
  const { onTaskColor } = useTheme().colors;

  return (
    <G transform={`translate(${centerX} 0) scale(${radius / BEAD_RADIUS})`}>
      <ShadedPath path={CIRCLE_PATH} color={color} />
      <Path d={SPECKLE_PATH} stroke={onTaskColor} strokeOpacity={0.28} strokeWidth={2.5} />
      <Path d={HIGHLIGHT_PATH} stroke={onTaskColor} strokeOpacity={0.55} strokeWidth={8} />
      <Path d={REFLECTION_PATH} fill={onTaskColor} fillOpacity={0.16} />
    </G>
  );
}
