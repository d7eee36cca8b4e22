import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSection } from '@/components/ListSection';
import { Text } from '@/components/Text';

import { AboutFooter } from './AboutFooter';
import { DeleteAllRow } from './DeleteAllRow';
import { ExportRow } from './ExportRow';
import { ImportRow } from './ImportRow';

export function DataSection(): ReactNode {
  return (
    <View style={styles.section}>
      <ListSection title="Your data stays on this phone">
        <ExportRow />
        <ImportRow />
        <DeleteAllRow />
      </ListSection>
      <Text variant="caption" color="onSurfaceVariant">
        Your phone’s cloud backup is off for Goldseam. To move to a new phone, export a backup here
        and import it there.
      </Text>
      <AboutFooter />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10 } });
