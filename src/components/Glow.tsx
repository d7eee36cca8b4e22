import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

/** The fraction of the centre's opacity at evenly spaced radii. A linear fade shows its edge. */
const OPACITY_FACTORS = [1, 0.88, 0.6, 0.29, 0.08, 0];

interface GlowProps {
  color: string;
  /** The diameter, in points. */
  size: number;
  /** The opacity at the centre. */
  opacity?: number;
}

/** A radial gradient, centred in its parent and outside the parent's layout. */
export function Glow({ color, size, opacity = 0.5 }: GlowProps): ReactNode {
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={styles.gradient}>
        <Defs>
          <RadialGradient id={gradientId}>
            {OPACITY_FACTORS.map((factor, index) => (
              <Stop
                key={factor}
                offset={index / (OPACITY_FACTORS.length - 1)}
                stopColor={color}
                stopOpacity={opacity * factor}
              />
            ))}
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  gradient: { flexShrink: 0 },
});
