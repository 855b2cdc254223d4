import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { TARGET_SIZES } from '../../constants/touch';
import type { SourceImage } from '../../device/PhotoLibrary';
import { useDialogs } from '../../hooks/useDialogs';
import { useRequestPermission } from '../../hooks/useRequestPermission';
import { useServices } from '../../hooks/useServices';
import { createStyleHook } from '../../hooks/useTheme';
import { BigButton } from '../BigButton';
import { FieldLabel } from '../FieldLabel';
import { Portrait } from '../Portrait';
import { CameraModal } from './CameraModal';
import { CropModal } from './CropModal';

/** With less width than this, the buttons wrap below the photo. */
const MIN_BUTTON_WIDTH_EM = 7.5;

interface PhotoFieldProps {
  /** A file name in the photo library. */
  photoUri: string | null;
  /** The file is already saved. `startPhotoCleanup` deletes it if the draft is abandoned. */
  onChange(photoUri: string | null): void;
  hint?: string;
}

/** A form field for a square photo from the camera or the gallery. */
export function PhotoField({ photoUri, onChange, hint }: PhotoFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { device, setupSession } = useServices();
  const { requestConfirmation, showMessage } = useDialogs();
  const requestPermission = useRequestPermission();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [sourceImage, setSourceImage] = useState<SourceImage | null>(null);

  async function openCamera(): Promise<void> {
    setIsCameraOpen(await requestPermission('camera'));
  }

  async function openGallery(): Promise<void> {
    try {
      setSourceImage(await setupSession.runWithSystemUi(() => device.photos.pickFromGallery()));
    } catch {
      await showMessage({
        title: t('contacts.photo.openFailedTitle'),
        message: t('contacts.photo.openFailedMessage'),
      });
    }
  }

  async function removePhoto(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('contacts.photo.removeTitle'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onChange(null);
    }
  }

  function closeModals(): void {
    setIsCameraOpen(false);
    setSourceImage(null);
  }

  function handleCropSave(fileName: string): void {
    closeModals();
    onChange(fileName);
  }

  return (
    <View style={styles.field}>
      <FieldLabel label={t('contacts.photo.label')} hint={hint} />
      <View style={styles.row}>
        <Portrait photoUri={photoUri} placeholderSize={72} style={styles.portrait} />
        <View style={styles.sourceButtons}>
          <BigButton
            label={t('contacts.photo.camera')}
            icon="camera"
            size="minimum"
            onPress={openCamera}
          />
          <BigButton
            label={t('contacts.photo.gallery')}
            icon="image"
            size="minimum"
            onPress={openGallery}
          />
        </View>
        {photoUri !== null && (
          <BigButton
            label={t('contacts.photo.remove')}
            icon="image-remove"
            size="minimum"
            onPress={removePhoto}
            style={styles.removeButton}
          />
        )}
      </View>
      {isCameraOpen && !sourceImage && (
        <CameraModal onCapture={setSourceImage} onDismiss={closeModals} />
      )}
      {sourceImage && (
        <CropModal
          image={sourceImage}
          onSave={handleCropSave}
          onBack={() => setSourceImage(null)}
          onDismiss={closeModals}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ fontSizes, sizeScale }) => {
  const portraitSize = 2 * TARGET_SIZES.minimum * sizeScale + SPACING.gap;
  return {
    field: { gap: SPACING.tiny },
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.gap },
    portrait: { width: portraitSize, height: portraitSize, borderRadius: RADII.card },
    sourceButtons: {
      flexGrow: 1,
      flexBasis: fontSizes.body * MIN_BUTTON_WIDTH_EM,
      maxWidth: '100%',
      gap: SPACING.gap,
    },
    removeButton: { width: '100%' },
  };
});
