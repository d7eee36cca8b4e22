import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createStyleHook, GUTTER, RADIUS } from '@/theme';

import { TILE_MARGIN } from './ItemTile';

export function EmptyCollectionCard(): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => router.navigate('/challenges')} style={styles.card}>
      <Icon icon={Gift} color="primary" size={24} />
      <View style={styles.text}>
        <Text variant="bodyStrong">Find your first piece</Text>
        <Text variant="caption" color="onSurfaceVariant">
          Finish a day’s challenges to open a box.
        </Text>
      </View>
      <Icon icon={ChevronRight} color="primary" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    margin: TILE_MARGIN,
    padding: GUTTER,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1, gap: 2 },
}));
