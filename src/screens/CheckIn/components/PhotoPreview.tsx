import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Crop from 'lucide-react-native/icons/crop';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UpdateDraft } from '../hooks/useDraft';
import { OverlayButton } from './OverlayButton';
import { PhotoFrame } from './PhotoFrame';

const BACKDROP_BLUR_RADIUS = 30;

interface PhotoPreviewProps {
  uri: string;
  cropToSquare: boolean;
  canRetake: boolean;
  onChange: UpdateDraft;
  onOpenGallery: () => void;
  onLoadError: (reason: string) => void;
}

/** Shows what will be saved: the whole photo, or its centred square. */
export function PhotoPreview({
  uri,
  cropToSquare,
  canRetake,
  onChange,
  onOpenGallery,
  onLoadError,
}: PhotoPreviewProps): ReactNode {
  return (
    <PhotoFrame aspectRatio={1}>
      <View aria-hidden style={styles.backdrop}>
        <Image
          source={{ uri }}
          blurRadius={BACKDROP_BLUR_RADIUS}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Image
        source={{ uri }}
        contentFit={cropToSquare ? 'cover' : 'contain'}
        cachePolicy="none"
        accessible
        accessibilityLabel="Your photo"
        onError={({ error }) => onLoadError(error)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.controls}>
        <OverlayButton
          icon={canRetake ? Camera : X}
          label={canRetake ? 'Retake' : 'Remove'}
          onPress={() => onChange({ photoUri: null })}
        />
        <OverlayButton icon={ImageIcon} label="Gallery" onPress={onOpenGallery} />
        <OverlayButton
          icon={cropToSquare ? Check : Crop}
          label="Square"
          isChecked={cropToSquare}
          onPress={() => onChange({ cropToSquare: !cropToSquare })}
        />
      </View>
    </PhotoFrame>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: -BACKDROP_BLUR_RADIUS, opacity: 0.55 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    paddingBottom: 12,
  },
});
