import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { ErrorScreen } from '@/components/ErrorScreen';
import { UnsupportedSchemaVersionError } from '@/database/migrateDatabase';
import type { AppRuntime } from '@/store/createRuntime';
import { startApp } from '@/store/startApp';
import { FONT_ASSETS } from '@/theme/typography';

const FAILURE_TEXTS = {
  newerVersion: {
    title: 'Goldseam needs an update',
    message: 'Your data was saved by a newer version and is untouched. Update Goldseam to open it.',
  },
  openFailure: {
    title: 'Your data couldn’t be opened',
    message: 'Nothing has been deleted. Check that your phone has free space, then try again.',
  },
};

type StartupStatus = 'pending' | 'ready' | keyof typeof FAILURE_TEXTS;

interface StartupScreenProps {
  runtime: AppRuntime;
  onReady?: (runtime: AppRuntime) => void;
  children: ReactNode;
}

/** Keeps the splash screen until data and fonts have loaded, then shows `children` or the failure. */
export function StartupScreen({ runtime, onReady, children }: StartupScreenProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [status, setStatus] = useState<StartupStatus>('pending');
  const visibleStatus = areFontsLoaded || fontError ? status : 'pending';
  const notifyReady = useEffectEvent(() => onReady?.(runtime));

  useEffect(() => {
    if (status !== 'pending') return;
    startApp(runtime).then(
      () => setStatus('ready'),
      (error: unknown) => {
        runtime.services.logger.logError('startApp', error);
        setStatus(error instanceof UnsupportedSchemaVersionError ? 'newerVersion' : 'openFailure');
      },
    );
  }, [runtime, status]);

  useEffect(() => {
    if (visibleStatus !== 'pending') hideSplashScreen();
    if (visibleStatus === 'ready') notifyReady();
  }, [visibleStatus]);

  if (visibleStatus === 'pending') return null;
  if (visibleStatus === 'ready') return children;
  return <ErrorScreen {...FAILURE_TEXTS[visibleStatus]} onRetry={() => setStatus('pending')} />;
}
