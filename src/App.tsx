import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useState } from 'react';

import { AppProviders } from '@/components/AppProviders';
import { StartupScreen } from '@/screens/Startup';
import type { PlatformServices } from '@/services';
import { type AppRuntime, createRuntime } from '@/store/createRuntime';

const routeContext = require.context('../app', true, /\.tsx$/);

void preventAutoHideAsync();

interface AppProps {
  services: PlatformServices;
  /** Called once, when stored data has been loaded and refreshed. */
  onReady?: (runtime: AppRuntime) => void;
}

export function App({ services, onReady }: AppProps): ReactNode {
  const [runtime] = useState(() => createRuntime(services));

  return (
    <AppProviders runtime={runtime}>
      <StartupScreen runtime={runtime} onReady={onReady}>
        <ExpoRoot context={routeContext} />
      </StartupScreen>
    </AppProviders>
  );
}
