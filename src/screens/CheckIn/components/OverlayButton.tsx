import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createStyleHook, MIN_TOUCH_SIZE, RADIUS } from '@/theme';

interface OverlayButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isIconOnly?: boolean;
  /** When defined, the button is a switch. */
  isChecked?: boolean;
}

/** A button that is legible on any picture. */
export function OverlayButton({
  icon,
  label,
  onPress,
  isIconOnly = false,
  isChecked,
}: OverlayButtonProps): ReactNode {
  const styles = useStyles();
  const color = isChecked ? 'onPrimary' : 'onTaskColor';

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.button, isIconOnly && styles.iconOnly, isChecked && styles.checked]}
    >
      <Icon icon={icon} color={color} size={isIconOnly ? 22 : 16} />
      {!isIconOnly && (
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 11,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.photoOverlay,
  },
  iconOnly: { justifyContent: 'center', width: 52, height: 52 },
  checked: { backgroundColor: colors.primary },
}));
