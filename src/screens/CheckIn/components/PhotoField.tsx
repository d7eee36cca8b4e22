import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { useToast } from '@/components/Toast';
import { useSubmitOnce } from '@/components/useSubmitOnce';
import type { CheckInDraft } from '@/lib/checkIns/draft';
import { AppError } from '@/lib/errors/AppError';
import { usePickCheckInPhotoMutation } from '@/store/endpoints/checkIns';

import { useCameraAccess } from '../hooks/useCameraAccess';
import type { UpdateDraft } from '../hooks/useDraft';
import { CameraAccessCard } from './CameraAccessCard';
import { PhotoFrame } from './PhotoFrame';
import { PhotoPreview } from './PhotoPreview';
import { Viewfinder, VIEWFINDER_ASPECT_RATIO } from './Viewfinder';

interface PhotoSourceProps {
  draft: CheckInDraft;
  onChange: UpdateDraft;
  onSaveWithoutPhoto: () => void;
}

interface PhotoFieldProps extends PhotoSourceProps {
  isLocked: boolean;
  /** Shows an error while the draft has no photo. */
  isMarkedRequired: boolean;
}

function PhotoSource({ draft, onChange, onSaveWithoutPhoto }: PhotoSourceProps): ReactNode {
  const toast = useToast();
  const isFocused = useIsFocused();
  const { status, requestAccess, reportMountError } = useCameraAccess();
  const [pickPhoto] = usePickCheckInPhotoMutation();

  // Always resolves to false, so the gallery can be opened again once it has closed.
  const openGallery = useSubmitOnce(async () => {
    const result = await pickPhoto(draft);
    if (result.error) toast.showError(result.error);
    else if (result.data !== null) onChange({ photoUri: result.data });
    return false;
  });

  function rejectPhoto(reason: string): void {
    toast.showError(new AppError({ code: 'unreadable_photo' }, reason));
    onChange({ photoUri: null });
  }

  if (draft.photoUri !== null) {
    return (
      <PhotoPreview
        uri={draft.photoUri}
        cropToSquare={draft.cropToSquare}
        canRetake={status === 'granted'}
        onChange={onChange}
        onOpenGallery={openGallery}
        onLoadError={rejectPhoto}
      />
    );
  }
  // Only one camera can run, and a reminder can open a second check-in above this one.
  if (status === 'loading' || (status === 'granted' && !isFocused)) {
    return <PhotoFrame aspectRatio={VIEWFINDER_ASPECT_RATIO} />;
  }
  if (status === 'granted') {
    return (
      <Viewfinder
        onCapture={(photoUri) => onChange({ photoUri })}
        onOpenGallery={openGallery}
        onMountError={reportMountError}
      />
    );
  }
  return (
    <CameraAccessCard
      restriction={status}
      onRequestAccess={requestAccess}
      onOpenGallery={openGallery}
      onSaveWithoutPhoto={onSaveWithoutPhoto}
    />
  );
}

export function PhotoField({ isLocked, isMarkedRequired, ...props }: PhotoFieldProps): ReactNode {
  const isMissing = isMarkedRequired && props.draft.photoUri === null;

  return (
    <View style={[styles.field, isLocked && styles.locked]}>
      <PhotoSource {...props} />
      {isMissing && <FieldError message="Add a photo to check in." />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  locked: { pointerEvents: 'none' },
});
