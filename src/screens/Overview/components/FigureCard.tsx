import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

/** Scales with the system font size, so that the cards stack when their text is large. */
const MIN_CARD_WIDTH = 130;
/** The window width that each character of a value needs in the large variant. */
const WINDOW_WIDTH_PER_CHARACTER = 58;

interface FigureCardProps {
  label: string;
  value: string;
  caption: string;
}

export function FigureCard({ label, value, caption }: FigureCardProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = MIN_CARD_WIDTH * fontScale;

  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}, ${value}, ${caption}`}
      style={[styles.card, { flexBasis }]}
    >
      <Text variant="label" color="onSurfaceVariant">
        {label}
      </Text>
      <Text
        variant={value.length * WINDOW_WIDTH_PER_CHARACTER > width ? 'figure' : 'figureLarge'}
        color="primary"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {value}
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingRight: 6, paddingVertical: 14 },
  value: { lineHeight: 42 },
});
