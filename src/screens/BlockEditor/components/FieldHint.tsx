import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

export function FieldHint({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.hint}>
      <Icon icon={Info} color="primary" size={18} />
      <Text
        accessibilityLiveRegion="polite"
        variant="caption"
        color="onSurfaceVariant"
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: 8, paddingHorizontal: 2 },
  text: { flex: 1 },
});
