import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, GUTTER, MAX_CONTENT_WIDTH, useTheme } from '@/theme';

/** Returns the padding that keeps content clear of the home indicator on a screen without tabs. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, GUTTER);
}

/** The gradient background, and a centred column below the status bar. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingTop = Math.max(useSafeAreaInsets().top, GUTTER);

  return (
    <View style={styles.screen}>
      <LinearGradient colors={[colors.background, colors.backgroundEnd]} style={styles.gradient} />
      <View style={[styles.column, { paddingTop }]}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  gradient: { position: 'absolute', inset: 0 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
