import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from './Card';
import { Text } from './Text';

/** A card of rows with dividers between them. */
export function ListSection({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="onSurfaceVariant">
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  card: { paddingVertical: 0 },
});
