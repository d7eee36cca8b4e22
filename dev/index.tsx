import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import type { AppRuntime } from '@/store/createRuntime';

import {
  type BrowserFakes,
  createBrowserFakes,
  createBrowserServices,
} from './browser/createBrowserServices';
import { preventScrollAfterLongPress } from './browser/preventScrollAfterLongPress';
import { type AppControls, createAppControls } from './createAppControls';

declare global {
  var devControls: AppControls & BrowserFakes;
}

const parameters = new URLSearchParams(location.search);
const fakes = createBrowserFakes(parameters.get('now'));
const services = createBrowserServices(fakes, parameters.get('scenario'));

function exposeDevControls(runtime: AppRuntime): void {
  globalThis.devControls = { ...createAppControls(runtime, fakes.clock), ...fakes };
}

preventScrollAfterLongPress();
registerRootComponent(() => <App services={services} onReady={exposeDevControls} />);
