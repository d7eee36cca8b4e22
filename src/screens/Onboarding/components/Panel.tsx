import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { GUTTER } from '@/theme';

/** Each illustration is laid out in a square of this size, which is then scaled to fit. */
const CANVAS_SIZE = 320;
const ILLUSTRATION_HEIGHT_FRACTION = 0.41;
/** Breaks each title into two balanced lines at the default font size. */
const TITLE_MAX_WIDTH = 250;

export interface PanelContent {
  title: string;
  message: string;
  Illustration: ComponentType;
}

interface PanelProps extends PanelContent {
  width: number;
  isCurrent: boolean;
}

export function Panel({ title, message, Illustration, width, isCurrent }: PanelProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  // Large text takes its space from the illustration.
  const maxSize = (height * ILLUSTRATION_HEIGHT_FRACTION) / Math.max(fontScale, 1);
  const size = Math.min(width - 2 * GUTTER, maxSize);

  return (
    <View aria-hidden={!isCurrent} style={[styles.panel, { width }]}>
      <View aria-hidden style={[styles.illustration, { width: size, height: size }]}>
        <View style={[styles.canvas, { transform: [{ scale: size / CANVAS_SIZE }] }]}>
          <Illustration />
        </View>
      </View>
      <Text
        role="heading"
        variant="titleLarge"
        isCentered
        style={{ maxWidth: TITLE_MAX_WIDTH * fontScale }}
      >
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: 10, paddingHorizontal: GUTTER },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 10,
    pointerEvents: 'none',
  },
  canvas: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CANVAS_SIZE,
    height: CANVAS_SIZE,
  },
  message: { maxWidth: 330, fontSize: 16, lineHeight: 24 },
});
