import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LARGE_FONT_SCALE } from '@/theme';
import type { ColorToken } from '@/theme/palettes';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  icon?: LucideIcon;
  description?: string;
  descriptionColor?: ColorToken;
  isDestructive?: boolean;
  /** Trailing content. */
  children?: ReactNode;
}

export function ListRow({
  label,
  icon,
  description,
  descriptionColor = 'onSurfaceVariant',
  isDestructive = false,
  children,
}: ListRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} color={isDestructive ? 'error' : 'primary'} />}
      <View style={styles.text}>
        <Text variant="bodyMedium" color={isDestructive ? 'error' : 'onSurface'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color={descriptionColor}>
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface ButtonRowProps extends Omit<ListRowProps, 'children'> {
  value?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A row that opens a screen, sheet or dialog. */
export function ButtonRow({ value, disabled, onPress, ...rowProps }: ButtonRowProps): ReactNode {
  const accessibleName = [rowProps.label, value, rowProps.description].filter(Boolean).join(', ');
  const isValueBelow = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const lines = [isValueBelow && value, rowProps.description].filter(Boolean);

  return (
    <Touchable aria-label={accessibleName} disabled={disabled} onPress={() => onPress()}>
      <ListRow {...rowProps} description={lines.join('\n') || undefined}>
        {value !== undefined && !isValueBelow && (
          <Text color="onSurfaceVariant" style={styles.value}>
            {value}
          </Text>
        )}
        {!rowProps.isDestructive && <Icon icon={ChevronRight} color="onSurfaceVariant" size={18} />}
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 12,
    minHeight: 54,
    paddingVertical: 5,
  },
  text: { flex: 1, paddingVertical: 3 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
