import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasElapsed } from './useHasElapsed';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Covers its parent briefly after mounting, so a second tap cannot press a control that just appeared. */
export function DoubleTapGuard(): ReactNode {
  const hasElapsed = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  return !hasElapsed && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
