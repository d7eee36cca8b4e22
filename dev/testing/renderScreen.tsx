import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { configure, renderAsync } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@/components/AppProviders';
import type { Settings } from '@/lib/settings';
import type { PlatformServices } from '@/services';
import type { AppRuntime } from '@/store/createRuntime';
import { updateSettings } from '@/store/slices/settings';

import { launchApp } from './launchApp';

const APP_DIRECTORY = join(__dirname, '../../app');

/** The equivalent of Metro's `require.context`, which Jest lacks. */
export const routeContext = Object.assign(
  (routePath: string) => jest.requireActual<object>(join(APP_DIRECTORY, routePath)),
  {
    id: APP_DIRECTORY,
    resolve: (routePath: string) => routePath,
    keys: () =>
      readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
        .filter((path) => path.endsWith('.tsx'))
        .map((path) => `./${path}`),
  },
);

configure({ asyncUtilTimeout: 30_000 });

/** Launches the app on `services` and renders its real routes at `url`. */
export async function renderScreen(
  services: PlatformServices,
  url: string,
  settings: Partial<Settings> = {},
): Promise<AppRuntime> {
  const runtime = await launchApp(services);
  runtime.store.dispatch(updateSettings({ onboarded: true, ...settings }));
  await renderAsync(
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routeContext} location={url} />
    </AppProviders>,
  );
  return runtime;
}
