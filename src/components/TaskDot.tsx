import type { ReactNode } from 'react';
import { View } from 'react-native';

export function TaskDot({ color, size = 12 }: { color: string; size?: number }): ReactNode {
  return <View style={{ width: size, height: size, borderRadius: size, backgroundColor: color }} />;
}
