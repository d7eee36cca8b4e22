import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '../PhotoPicker';

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhoto({ cropToSquare }) {
      const result = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsEditing: cropToSquare,
        aspect: [1, 1],
      });
      return result.assets?.[0]?.uri ?? null;
    },

    async getPendingPhoto() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
    },
  };
}
