import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';

import appConfig from '../../../../../app.json';

export function AboutFooter(): ReactNode {
  return (
    <View style={styles.footer}>
      <Text variant="titleSmall" isCentered>
        {appConfig.expo.name}
      </Text>
      <Text variant="captionStrong" color="onSurfaceVariant" isCentered>
        {`Version ${appConfig.expo.version}`}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" isCentered>
        No account, no cloud, no tracking. Nothing leaves this phone unless you export it.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignSelf: 'center', gap: 4, maxWidth: 280, paddingTop: 24 },
});
