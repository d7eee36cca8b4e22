import { getRandomValues, randomUUID } from 'expo-crypto';

import type { Random } from '../Random';

export function createRandom(): Random {
  return {
    createUuid: randomUUID,
    getUint32: () => new DataView(getRandomValues(new Uint8Array(4)).buffer).getUint32(0),
  };
}
