import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../DocumentPicker';

/** Document providers label zip files with any of these types. */
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

export function createDocumentPicker(): DocumentPicker {
  return {
    async pickArchive() {
      // Without the copy, Android returns a content URI, which the zip library cannot open.
      // iOS always returns a copy, and a second one would leave the first undeleted.
      const result = await getDocumentAsync({
        type: ZIP_MIME_TYPES,
        copyToCacheDirectory: Platform.OS === 'android',
        base64: false,
      });
      const asset = result.assets?.[0];
      return asset ? { uri: asset.uri, byteCount: asset.size } : null;
    },
  };
}
