import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LandscapePrint } from './LandscapePrint';

/** The illustration of an empty list of check-ins. */
export function PhotoFan(): ReactNode {
  return (
    <View aria-hidden style={styles.container}>
      <LandscapePrint name="dusk" width={88} style={styles.left} />
      <LandscapePrint name="dawn" width={88} style={styles.right} />
      <LandscapePrint name="noon" width={108} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', width: 224, height: 120 },
  left: { position: 'absolute', top: 22, left: 0, transform: [{ rotate: '-11deg' }] },
  right: { position: 'absolute', top: 22, right: 0, transform: [{ rotate: '11deg' }] },
});
