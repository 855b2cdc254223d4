import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SourceImage } from '../../device/PhotoLibrary';
import { useServices } from '../../hooks/useServices';
import { getCenteredRegion } from '../../utils/cropRegion';
import { BigButton } from '../BigButton';
import { CropKeypad } from './CropKeypad';
import { CropPreview } from './CropPreview';
import { PhotoModal } from './PhotoModal';

interface CropModalProps {
  image: SourceImage;
  onSave(fileName: string): void;
  onBack(): void;
  onDismiss(): void;
}

export function CropModal({ image, onSave, onBack, onDismiss }: CropModalProps) {
  const { t } = useTranslation();
  const { photos } = useServices().device;
  const [region, setRegion] = useState(() => getCenteredRegion(image));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function saveCrop(): Promise<void> {
    setHasSaveFailed(false);
    return photos.saveCrop(image, region).then(onSave, () => setHasSaveFailed(true));
  }

  return (
    <PhotoModal
      title={t('contacts.photo.cropTitle')}
      error={hasSaveFailed ? t('contacts.photo.saveFailed') : null}
      renderPreview={size => <CropPreview image={image} region={region} size={size} />}
      actions={<CropKeypad image={image} region={region} onChange={setRegion} />}
      barAction={
        <BigButton label={t('common.done')} icon="check" variant="primary" onPress={saveCrop} />
      }
      onBack={onBack}
      onDismiss={onDismiss}
    />
  );
}
