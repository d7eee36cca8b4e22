import { requireNativeModule } from 'expo';

import type { Blocker } from '../Blocker';

export function createBlocker(): Blocker {
  return requireNativeModule<Blocker>('AppBlocker');
}
