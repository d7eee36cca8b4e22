import { Platform } from 'react-native';

import type { Blocker } from '../../Blocker';
import { createAndroidBlocker } from './androidBlocker';
import { createIosBlocker } from './iosBlocker';

export function createBlocker(): Blocker {
  return Platform.OS === 'ios' ? createIosBlocker() : createAndroidBlocker();
}
