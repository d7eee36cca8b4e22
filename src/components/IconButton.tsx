import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { createStyleHook, MIN_TOUCH_SIZE, RADIUS } from '@/theme';
import type { ColorToken } from '@/theme/palettes';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outlined: 'onSurface',
  tonal: 'primary',
  plain: 'onSurfaceVariant',
} satisfies Record<string, ColorToken>;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon icon={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
  },
  outlined: { borderWidth: 1, borderColor: colors.outlineVariant, backgroundColor: colors.surface },
  tonal: { backgroundColor: colors.primaryContainer },
  plain: {},
}));
