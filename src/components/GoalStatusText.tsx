import type { ReactNode } from 'react';

import type { GoalStatus } from '@/lib/goals/status';
import type { ColorToken } from '@/theme/palettes';

import { Text } from './Text';

const STATUS_COLORS: Record<GoalStatus['kind'], ColorToken> = {
  idle: 'onSurfaceVariant',
  open: 'primary',
  mendable: 'legendary',
};

export function GoalStatusText({ status }: { status: GoalStatus }): ReactNode {
  return (
    <Text
      variant={status.kind === 'idle' ? 'caption' : 'captionStrong'}
      color={STATUS_COLORS[status.kind]}
    >
      {status.text}
    </Text>
  );
}
