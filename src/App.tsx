import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import memoize from 'lodash/memoize';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/AppProviders';
import { StartupScreen } from '@/screens/Startup';
import type { PlatformServices } from '@/services';
import { type AppRuntime, createRuntime } from '@/store/createRuntime';

const routeContext = require.context('../app', true, /\.tsx$/);

// Android can mount the app again in the same process. A second expo-sqlite object would share the
// first one's native connection, which closes when the first is garbage-collected.
const getRuntime = memoize(createRuntime);

void preventAutoHideAsync();

interface AppProps {
  services: PlatformServices;
  /** Called once, when stored data has been loaded and refreshed. */
  onReady?: (runtime: AppRuntime) => void;
}

export function App({ services, onReady }: AppProps): ReactNode {
  const runtime = getRuntime(services);

  return (
    <AppProviders runtime={runtime}>
      <StartupScreen runtime={runtime} onReady={onReady}>
        <ExpoRoot context={routeContext} />
      </StartupScreen>
    </AppProviders>
  );
}
