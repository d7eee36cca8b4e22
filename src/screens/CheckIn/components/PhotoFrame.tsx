import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, RADIUS } from '@/theme';

/** Clips an absolutely positioned picture, and lays out its other children at the bottom. */
export function PhotoFrame({
  aspectRatio,
  children,
}: PropsWithChildren<{ aspectRatio: number }>): ReactNode {
  const styles = useStyles();
  return <View style={[styles.frame, { aspectRatio }]}>{children}</View>;
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
