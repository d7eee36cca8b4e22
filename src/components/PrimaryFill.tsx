import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, useTheme } from '@/theme';

/** Fills a pill-shaped or circular parent with the primary gradient. */
export function PrimaryFill(): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.primary, colors.primaryEnd]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
