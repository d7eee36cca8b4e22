import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        title={title}
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Screen>
  );
}
