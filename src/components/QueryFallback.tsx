import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme';

import { EmptyState } from './EmptyState';
import { useHasElapsed } from './useHasElapsed';

/** Most reads finish sooner, so they show no spinner. */
const SPINNER_DELAY_MS = 300;

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => unknown };
}

function DelayedSpinner(): ReactNode {
  const { colors } = useTheme();
  const isVisible = useHasElapsed(SPINNER_DELAY_MS);

  return (
    <View style={styles.spinner}>
      {isVisible && <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />}
    </View>
  );
}

/** The loading or error state of a `query` that has no data. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  if (!query.isError) return <DelayedSpinner />;
  return (
    <EmptyState
      icon={CircleAlert}
      title="This didn’t load"
      message="Your data is still on this phone. Try again, or reopen Goldseam."
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, justifyContent: 'center', minHeight: 120 },
});
