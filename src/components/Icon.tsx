import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme';
import type { ColorToken } from '@/theme/palettes';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** A decorative icon. The control that contains it has the accessible name. */
export function Icon({
  icon: IconComponent,
  color = 'onSurface',
  size = 20,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return <IconComponent aria-hidden color={colors[color]} size={size} style={styles.icon} />;
}

const styles = StyleSheet.create({ icon: { position: 'relative', flexShrink: 0 } });
