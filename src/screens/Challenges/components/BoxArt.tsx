import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import type { BoxIndex } from '@/lib/rewards/types';
import { useTheme } from '@/theme';
import { BOX_COLORS, RIBBON_COLORS } from '@/theme/rewardColors';

const LID_SHADOW_PATH = 'M16 56 60 76l44-20v4L60 80 16 60Z';

interface BoxPartProps {
  boxIndex: BoxIndex;
}

/** The coordinate system of the box parts. Separate canvases put an item between two parts. */
export function BoxCanvas({ children }: PropsWithChildren): ReactNode {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 120 120"
      fill="none"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

/** The shadow and the two inner walls. */
export function BoxBack(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Ellipse cx={60} cy={102} rx={54} ry={15} fill={colors.shadow} opacity={0.13} />
      <Path d="M16 54 60 34v40Z" fill={BOX_COLORS.interiorLeft} />
      <Path d="M104 54 60 34v40Z" fill={BOX_COLORS.interiorRight} />
      <Path d="M16.5 54 60 34.5 103.5 54" stroke={BOX_COLORS.lidLeft} strokeWidth={1.5} />
    </>
  );
}

export function BoxFront({ boxIndex }: BoxPartProps): ReactNode {
  const ribbon = RIBBON_COLORS[boxIndex];
  return (
    <>
      <Path d="M16 54 60 74l44-20v37l-44 20-44-20Z" fill={BOX_COLORS.bodyLeft} />
      <Path d="M104 54 60 74v37l44-20Z" fill={BOX_COLORS.bodyRight} />
      <Path
        d="M16 68q22 8 44 20 20-11 44-20M16 77q18 10 44 19 24-9 44-21M16 85q24 9 44 19 18-9 44-20"
        stroke={BOX_COLORS.grain}
        strokeWidth={0.6}
        opacity={0.22}
      />
      <Path d="M16.5 54 60 74l43.5-20M60 74v36.5" stroke={BOX_COLORS.edge} opacity={0.55} />
      <Path d="m33 61.2 7 3.2v37.5l-7-3.2Z" fill={ribbon.base} />
      <Path d="m87 61.2-7 3.2v37.5l7-3.2Z" fill={ribbon.shade} />
    </>
  );
}

export function BoxLid({ boxIndex }: BoxPartProps): ReactNode {
  const ribbon = RIBBON_COLORS[boxIndex];
  return (
    <>
      <Path d="M12 44h96v11L60 77 12 55Z" fill={BOX_COLORS.lidLeft} />
      <Path d="M108 44H60v33l48-22Z" fill={BOX_COLORS.lidRight} />
      <Path d="m12 44 48-22 48 22-48 22Z" fill={BOX_COLORS.lidTop} />
      <Path d="M12.5 44 60 66l47.5-22M60 66v10.5" stroke={BOX_COLORS.edge} opacity={0.8} />
      <Path d="m33 53.6 47-22.4 7 3.2-47 22.4v11l-7-3.2Z" fill={ribbon.base} />
      <Path d="M87 53.6 40 31.2l-7 3.2 47 22.4Z" fill={ribbon.base} />
      <Path d="m87 53.6-7 3.2v11l7-3.2Z" fill={ribbon.shade} />
      <Path
        d="M60 43q-9 6-11 15M60 43q9 6 11 15"
        stroke={ribbon.shade}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M60 42C54 22 38 17 36 26s12 16 24 16c12 0 26-7 24-16s-18-4-24 16Z"
        fill={ribbon.shade}
        stroke={ribbon.base}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Ellipse cx={60} cy={42} rx={5.5} ry={4.5} fill={ribbon.base} stroke={ribbon.shade} />
    </>
  );
}

interface ClosedBoxProps extends BoxPartProps {
  isDimmed?: boolean;
}

/** Fills its parent, which must be square. */
export function ClosedBox({ boxIndex, isDimmed = false }: ClosedBoxProps): ReactNode {
  return (
    <BoxCanvas>
      <G opacity={isDimmed ? 0.4 : 1}>
        <BoxBack />
        <BoxFront boxIndex={boxIndex} />
        <Path d={LID_SHADOW_PATH} fill={BOX_COLORS.grain} opacity={0.28} />
        <BoxLid boxIndex={boxIndex} />
      </G>
    </BoxCanvas>
  );
}
