import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStyleHook, RADIUS } from '@/theme';

import type { CameraRestriction } from '../hooks/useCameraAccess';

const RESTRICTION_TEXTS = {
  undetermined: {
    title: 'Show what you’re up to',
    message: 'A photo makes this a day to look back on. It stays on your phone.',
    actionLabel: 'Turn on camera',
  },
  denied: {
    title: 'The camera is off',
    message: 'Turn it on to take a photo, or choose one you already have.',
    actionLabel: 'Turn on camera',
  },
  blocked: {
    title: 'The camera is off',
    message: 'Allow it in your phone’s settings, or choose a photo you already have.',
    actionLabel: 'Open settings',
  },
  unavailable: {
    title: 'No camera available',
    message: 'Another app may be using it. You can choose a photo you already have.',
    actionLabel: 'Try again',
  },
};

interface CameraAccessCardProps {
  restriction: CameraRestriction;
  onRequestAccess: () => void;
  onOpenGallery: () => void;
  onSaveWithoutPhoto: () => void;
}

/** Replaces the viewfinder while the camera cannot be used. */
export function CameraAccessCard({
  restriction,
  onRequestAccess,
  onOpenGallery,
  onSaveWithoutPhoto,
}: CameraAccessCardProps): ReactNode {
  const styles = useStyles();
  const { title, message, actionLabel } = RESTRICTION_TEXTS[restriction];
  const isUndetermined = restriction === 'undetermined';
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button } as const;

  return (
    <Card style={styles.card}>
      <View style={styles.iconBackground}>
        <Icon icon={isUndetermined ? Camera : CameraOff} color="primary" size={24} />
      </View>
      <Text role="heading" variant="titleSmall" isCentered>
        {title}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" isCentered>
        {message}
      </Text>
      <View style={styles.actions}>
        <Button {...buttonProps} label={actionLabel} onPress={onRequestAccess} />
        <Button {...buttonProps} icon={ImageIcon} label="Gallery" onPress={onOpenGallery} />
        {!isUndetermined && (
          <Button {...buttonProps} label="Save without a photo" onPress={onSaveWithoutPhoto} />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { alignItems: 'center', gap: 6, paddingTop: 20 },
  iconBackground: {
    padding: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', gap: 8, marginTop: 10 },
  button: { flexGrow: 1, maxWidth: '100%' },
}));
