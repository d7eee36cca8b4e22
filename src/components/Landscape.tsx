import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { LANDSCAPE_PALETTES, type LandscapeName } from '@/theme/landscapes';

/** From far to near, in a 100 × 100 view box. The nearest includes two trees. */
const HILL_PATHS = [
  'M0 58C12 47 22 44 35 51S58 62 72 55 92 46 100 49V100H0Z',
  'M0 68C16 61 30 64 46 70S80 73 100 63V100H0Z',
  'M0 82C20 75 38 79 56 84S86 87 100 81V100H0Z' +
    'M18 60 22 68H20.5L24.5 76H19V81H17V76H11.5L15.5 68H14Z' +
    'M29 67 32 72H31L34 77H29.8V81H28.2V77H24L27 72H26Z',
];
const BIRDS_PATH = 'M26 35q3-2.5 5 .5 2-3 5-.5M39 30q2-2 3.5.4 1.5-2.4 3.5-.4';

/** A drawing of hills that covers its parent. It represents a photo in illustrations. */
export function Landscape({ name }: { name: LandscapeName }): ReactNode {
  const gradientId = useId();
  const { sky, horizon, sun, hills } = LANDSCAPE_PALETTES[name];

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={sky} />
          <Stop offset={0.6} stopColor={horizon} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      <Circle cx={63} cy={39} r={8} fill={sun} stroke={sun} strokeOpacity={0.35} strokeWidth={8} />
      <Path d={BIRDS_PATH} fill="none" stroke={hills[1]} strokeLinecap="round" strokeWidth={0.7} />
      {HILL_PATHS.map((path, index) => (
        <Path key={path} d={path} fill={hills[index]} />
      ))}
    </Svg>
  );
}
