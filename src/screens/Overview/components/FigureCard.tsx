import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

/** Scales with the system font size, so that the cards stack when their text is large. */
const MIN_CARD_WIDTH = 130;
/** The longest value that fits the narrowest card in the large variant. */
const MAX_LARGE_VALUE_LENGTH = 6;

interface FigureCardProps {
  label: string;
  value: string;
  caption: string;
}

export function FigureCard({ label, value, caption }: FigureCardProps): ReactNode {
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale;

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
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'figure' : 'figureLarge'}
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
