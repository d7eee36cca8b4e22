import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <TextField
      placeholder={props.label}
      leading={<Icon icon={Search} color="onSurfaceVariant" />}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              variant="plain"
              icon={X}
              label="Clear"
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
      enterKeyHint="search"
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginHorizontal: -12 } });
