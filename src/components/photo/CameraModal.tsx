import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Size } from '../../constants/theme';
import type { CameraFacing, CameraHandle } from '../../device/CameraView';
import type { SourceImage } from '../../device/PhotoLibrary';
import { useServices } from '../../hooks/useServices';
import { BigButton } from '../BigButton';
import { Icon } from '../Icon';
import { PhotoModal } from './PhotoModal';

interface CameraModalProps {
  onCapture(image: SourceImage): void;
  onDismiss(): void;
}

export function CameraModal({ onCapture, onDismiss }: CameraModalProps) {
  const { t } = useTranslation();
  const { CameraView, photos } = useServices().device;
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<CameraFacing>('back');
  const [error, setError] = useState<'cameraUnavailable' | 'captureFailed' | null>(null);
  const isUnavailable = error === 'cameraUnavailable';
  const handleUnavailable = useCallback(() => setError('cameraUnavailable'), []);

  function switchCamera(): void {
    setFacing(facing === 'back' ? 'front' : 'back');
    setError(null);
  }

  async function capturePhoto(): Promise<void> {
    if (cameraRef.current === null) {
      return;
    }
    setError(null);
    try {
      const image = await photos.importImage(await cameraRef.current.takePhoto());
      // The ref is cleared if the modal was closed during the capture.
      if (cameraRef.current !== null) {
        onCapture(image);
      }
    } catch {
      setError('captureFailed');
    }
  }

  function renderPreview({ width, height }: Size) {
    const size = Math.min(width, height);
    return isUnavailable ? (
      <Icon name="camera-off-outline" size={64} color="secondaryText" />
    ) : (
      <CameraView
        ref={cameraRef}
        facing={facing}
        style={{ width: size, height: size }}
        onUnavailable={handleUnavailable}
      />
    );
  }

  return (
    <PhotoModal
      title={t('contacts.photo.cameraTitle')}
      error={error && t(`contacts.photo.${error}`)}
      renderPreview={renderPreview}
      actions={
        <BigButton
          label={t('contacts.photo.capture')}
          icon="camera"
          variant="primary"
          size="large"
          isDisabled={isUnavailable}
          onPress={capturePhoto}
        />
      }
      barAction={
        <BigButton
          label={t('contacts.photo.flip')}
          accessibilityLabel={t('contacts.photo.flipLabel')}
          icon="camera-flip-outline"
          onPress={switchCamera}
        />
      }
      onDismiss={onDismiss}
    />
  );
}
