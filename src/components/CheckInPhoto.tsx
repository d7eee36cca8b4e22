import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getPhotoFilePaths, type PhotoSize } from '@/lib/checkIns/photoFiles';
import { useAppSelector, useServices } from '@/store/hooks';
import { applyOpacity, GUTTER } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const PLACEHOLDER_ICON_SIZES = { thumbnail: 22, full: 40 };
const PLACEHOLDERS = {
  textOnly: { icon: NotebookPen, caption: 'Saved without a photo' },
  missingFile: { icon: ImageOff, caption: 'This photo is no longer on your phone' },
};

interface CheckInPhotoProps extends Pick<ImageProps, 'onLoad'> {
  photoPath: string | null;
  size: PhotoSize;
  /** The task's colour, which tints the placeholder. */
  color: string;
  /** The accessible name. Omitted inside a control that has its own. */
  label?: string;
  style: StyleProp<ViewStyle>;
}

/** A check-in's photo, or a placeholder when it has none or the file is missing. */
export function CheckInPhoto({
  photoPath,
  size,
  color,
  label,
  onLoad,
  style,
}: CheckInPhotoProps): ReactNode {
  const { fileStore } = useServices();
  const photoDirectory = useAppSelector((state) => state.environment.photoDirectory);
  const [failedUri, setFailedUri] = useState<string>();
  const uri = photoPath && fileStore.getUri(getPhotoFilePaths(photoDirectory, photoPath)[size]);
  const placeholder = PLACEHOLDERS[photoPath ? 'missingFile' : 'textOnly'];

  return (
    <View
      aria-hidden={label === undefined}
      style={[styles.frame, { backgroundColor: applyOpacity(color, 0.2) }, style]}
    >
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          // A disk cache would keep a copy of the photo after its deletion.
          cachePolicy="memory"
          accessible={label !== undefined}
          accessibilityLabel={label}
          onLoad={onLoad}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Icon
            icon={placeholder.icon}
            color="onSurfaceVariant"
            size={PLACEHOLDER_ICON_SIZES[size]}
          />
          {size === 'full' && (
            <Text variant="caption" isCentered style={styles.caption}>
              {placeholder.caption}
            </Text>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  caption: { marginTop: 8, paddingHorizontal: GUTTER },
});
