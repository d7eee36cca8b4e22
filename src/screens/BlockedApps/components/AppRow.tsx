import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { InstalledApp } from '@/services/Blocker';
import { createStyleHook, GUTTER, RADIUS } from '@/theme';

interface AppRowProps {
  app: InstalledApp;
  isSelected: boolean;
  onToggle: (token: string) => void;
}

export function AppRow({ app, isSelected, onToggle }: AppRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={app.label}
      aria-checked={isSelected}
      onPress={() => onToggle(app.token)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View aria-hidden>
        <Image source={app.iconUri} recyclingKey={app.token} style={styles.icon} />
      </View>
      <Text variant="bodyMedium" style={styles.label}>
        {app.label}
      </Text>
      <View style={[styles.checkbox, isSelected && styles.selectedCheckbox]}>
        {isSelected && <Icon icon={Check} color="onPrimary" size={16} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: 6,
    padding: 8,
    paddingRight: GUTTER,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  selectedRow: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  icon: { width: 40, height: 40 },
  label: { flex: 1 },
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderColor: colors.onSurfaceVariant,
    borderRadius: 8,
  },
  selectedCheckbox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
