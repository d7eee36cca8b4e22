import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { PrimaryFill } from '@/components/PrimaryFill';
import { createStyleHook, RADIUS } from '@/theme';

interface IconBadgeProps {
  icon: LucideIcon;
  /** The badge's offsets in its parent. */
  style: StyleProp<ViewStyle>;
}

/** A gradient disc that floats over an illustration. */
export function IconBadge({ icon, style }: IconBadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <PrimaryFill />
      <Icon icon={icon} color="onPrimary" size={26} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  badge: {
    position: 'absolute',
    padding: 14,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
