import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HeaderRow } from './HeaderRow';
import { Text } from './Text';

/** The large title of a tab; `children` are its trailing actions. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <HeaderRow>
      <Text
        role="heading"
        variant="titleLarge"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
