import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, RADIUS } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  illustration?: ReactNode;
  action?: ButtonProps;
}

/** A centred empty, error or permission state that says what to do next. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  action,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconBackground}>
          <Icon icon={icon} color="primary" size={32} />
        </View>
      )}
      <Text role="heading" variant="titleMedium" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  iconBackground: {
    padding: 24,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  title: { marginTop: 12 },
  message: { maxWidth: 320 },
  action: { minWidth: 200, marginTop: 16 },
}));
