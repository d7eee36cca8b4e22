import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { createStyleHook, MIN_TOUCH_SIZE, RADIUS, useTheme } from '@/theme';
import type { ColorToken } from '@/theme/palettes';

import { Icon } from './Icon';
import { PrimaryFill } from './PrimaryFill';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  destructive: 'error',
  text: 'onSurfaceVariant',
} satisfies Record<string, ColorToken>;

export interface ButtonProps extends Pick<TouchableProps, 'aria-label' | 'style'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  disabled?: boolean;
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...props}
    >
      {variant === 'primary' && <PrimaryFill />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon icon={icon} color={labelColor} size={18} />}
      <Text variant="bodyStrong" color={labelColor} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.floating },
  secondary: { backgroundColor: colors.primaryContainer },
  destructive: { backgroundColor: colors.errorContainer },
  text: { minHeight: MIN_TOUCH_SIZE },
}));
