import type { ComponentProps, ReactNode } from 'react';

import { Text } from '@/components/Text';

/** Text that is part of a picture, so it scales with the picture and not with the system font size. */
export function IllustrationText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text allowFontScaling={false} variant="small" {...props} />;
}
