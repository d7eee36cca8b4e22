import { type CameraType, CameraView } from 'expo-camera';
import ImageIcon from 'lucide-react-native/icons/image';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/store/hooks';
import { createStyleHook, GUTTER, RADIUS } from '@/theme';

import { OverlayButton } from './OverlayButton';
import { PhotoFrame } from './PhotoFrame';

/** The sensor's ratio. iOS crops a photo to its preview and Android does not; here they agree. */
export const VIEWFINDER_ASPECT_RATIO = 3 / 4;

interface ViewfinderProps {
  onCapture: (uri: string) => void;
  onOpenGallery: () => void;
  onMountError: () => void;
}

export function Viewfinder({ onCapture, onOpenGallery, onMountError }: ViewfinderProps): ReactNode {
  const styles = useStyles();
  const { haptics, logger } = useServices();
  const toast = useToast();
  const cameraRef = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('back');
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const oppositeFacing = facing === 'back' ? 'front' : 'back';

  async function takePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    haptics.playFeedback('impact');
    setIsCapturing(true);
    try {
      const { uri } = await cameraRef.current.takePictureAsync();
      onCapture(uri);
    } catch (error) {
      logger.logError('takePictureAsync', error);
      toast.showError(error);
    }
    setIsCapturing(false);
  }

  return (
    <PhotoFrame aspectRatio={VIEWFINDER_ASPECT_RATIO}>
      <CameraView
        ref={cameraRef}
        facing={facing}
        mirror={facing === 'front'}
        onCameraReady={() => setIsReady(true)}
        onMountError={onMountError}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.controls}>
        <OverlayButton isIconOnly icon={ImageIcon} label="Gallery" onPress={onOpenGallery} />
        <Touchable
          aria-label="Take photo"
          disabled={!isReady || isCapturing}
          onPress={() => void takePhoto()}
          style={styles.shutter}
        >
          <View style={styles.shutterDisc} />
        </Touchable>
        <OverlayButton
          isIconOnly
          icon={SwitchCamera}
          label={`Use ${oppositeFacing} camera`}
          onPress={() => setFacing(oppositeFacing)}
        />
      </View>
    </PhotoFrame>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    padding: GUTTER,
  },
  shutter: {
    padding: 4,
    borderWidth: 3,
    borderColor: colors.onTaskColor,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.photoOverlay,
    boxShadow: shadows.floating,
  },
  shutterDisc: {
    width: 58,
    height: 58,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onTaskColor,
  },
}));
