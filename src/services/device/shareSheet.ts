import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ShareSheet } from '../ShareSheet';

export function createShareSheet(): ShareSheet {
  return {
    async shareArchive(uri) {
      await shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
      // An Android app receives a content URI, which it can open after its activity has finished.
      return { canDeleteFile: Platform.OS !== 'android' };
    },
  };
}
