import type { PlatformServices } from '@/services';
import { api } from '@/store/api';
import { type AppRuntime, createRuntime } from '@/store/createRuntime';
import { startApp } from '@/store/startApp';

const launchedRuntimes: AppRuntime[] = [];

// RTK Query's cache timers would keep the Jest process alive.
afterAll(() => {
  for (const { store } of launchedRuntimes) store.dispatch(api.util.resetApiState());
});

/** Starts a new store on the data in `services`. A second call simulates a restart. */
export async function launchApp(services: PlatformServices): Promise<AppRuntime> {
  const runtime = createRuntime(services);
  launchedRuntimes.push(runtime);
  await startApp(runtime);
  return runtime;
}
