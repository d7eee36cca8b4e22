import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { BOX_INDEXES, type BoxIndex } from '@/lib/rewards/types';
import type { TextVariant } from '@/theme/typography';

const MAX_BOX_SIZE = 124;

interface BoxRowProps {
  title: string;
  titleVariant?: TextVariant;
  message: string;
  /** Returns the content of one square cell. */
  renderBox: (boxIndex: BoxIndex) => ReactNode;
}

export function formatBoxName(boxIndex: BoxIndex): string {
  return `Box ${boxIndex + 1}`;
}

export function BoxRow({
  title,
  titleVariant = 'titleMedium',
  message,
  renderBox,
}: BoxRowProps): ReactNode {
  return (
    <View style={styles.container}>
      <Text role="heading" variant={titleVariant} isCentered>
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered>
        {message}
      </Text>
      <View style={styles.row}>
        {BOX_INDEXES.map((boxIndex) => (
          <View key={boxIndex} style={styles.cell}>
            {renderBox(boxIndex)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
  row: { flexDirection: 'row', justifyContent: 'center', gap: 4, marginTop: 16 },
  cell: { flex: 1, maxWidth: MAX_BOX_SIZE, aspectRatio: 1 },
});
