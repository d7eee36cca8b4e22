import type { ReactNode } from 'react';

import { Text } from '@/components/Text';

export function DataSection(): ReactNode {
  return (
    <Text variant="caption" color="onSurfaceVariant" isCentered>
      Your data stays on this phone.
    </Text>
  );
}
