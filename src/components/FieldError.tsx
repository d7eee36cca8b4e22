import type { ReactNode } from 'react';

import { Text } from './Text';

export function FieldError({ message }: { message?: string }): ReactNode {
  if (message === undefined) return null;
  return (
    <Text accessibilityLiveRegion="polite" variant="caption" color="error">
      {message}
    </Text>
  );
}
