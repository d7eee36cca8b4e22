import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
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
      clearButtonMode="always"
      enterKeyHint="search"
      {...props}
    />
  );
}
