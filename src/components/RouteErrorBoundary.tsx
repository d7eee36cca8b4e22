import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/store/hooks';

import { ErrorScreen } from './ErrorScreen';

export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { logger } = useServices();
  useEffect(() => logger.logError('render', error), [error, logger]);

  return (
    <ErrorScreen
      title="Something went wrong"
      message="Everything you have saved is safe. Try again, or reopen Goldseam."
      onRetry={() => void retry()}
    />
  );
}
