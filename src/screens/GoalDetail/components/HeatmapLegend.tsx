import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { createStyleHook } from '@/theme';

function LegendLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="small" color="onSurfaceVariant" maxFontSizeMultiplier={1.2}>
      {children}
    </Text>
  );
}

export function HeatmapLegend({ levelColors }: { levelColors: readonly string[] }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={[styles.swatch, styles.mendedSwatch]} />
      <LegendLabel>Mended</LegendLabel>
      <View style={styles.spacer} />
      <LegendLabel>Less</LegendLabel>
      {levelColors.slice(1).map((backgroundColor) => (
        <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
      ))}
      <LegendLabel>More</LegendLabel>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  legend: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  spacer: { flex: 1 },
  swatch: { width: 13, height: 13, borderRadius: 4 },
  mendedSwatch: { borderWidth: 1, borderColor: colors.goldEnd, backgroundColor: colors.gold },
}));
