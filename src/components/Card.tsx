import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook, GUTTER, RADIUS } from '@/theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    padding: GUTTER,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
