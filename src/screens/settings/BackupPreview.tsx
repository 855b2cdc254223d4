import { useTranslation } from 'react-i18next';
import { Paragraph } from '../../components/Paragraph';
import { SectionHeading } from '../../components/SectionHeading';
import { StatusRow } from '../../components/StatusRow';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { Backup } from '../../services/backup/backupFormat';
import { listLocationAccess } from '../../services/backup/locationAccess';
import { hasMedicalDetails } from '../../services/medical/medicalData';
import { listReferencedPhotos } from '../../services/photoCleanup';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { TextCard } from './TextCard';

/** What a backup holds, and who could get the position once it is restored. */
export function BackupPreview({ backup: { setup, createdAt } }: { backup: Backup }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const locationAccess = listLocationAccess(setup);

  function describeMedicalId(): string {
    const name = setup.medicalRecord.fullName;
    if (!hasMedicalDetails(setup)) {
      return t('backup.preview.noMedicalId');
    }
    return name === '' ? t('medical.title') : t('backup.preview.medicalIdOf', { name });
  }

  const contents = [
    t('backup.preview.people', { count: setup.contacts.length }),
    t('backup.preview.photos', { count: listReferencedPhotos(setup).length }),
    t('backup.preview.apps', { count: setup.appSlots.length }),
    t('backup.preview.sosNumbers', { count: setup.sosRecipients.length }),
    describeMedicalId(),
  ];
  return (
    <>
      <TextCard
        title={t('backup.preview.savedOn', { date: formatDate(Date.parse(createdAt)) })}
        text={contents.join('\n')}
      />
      <SectionHeading>{t('backup.preview.locationAccess')}</SectionHeading>
      {locationAccess.length === 0 && <Paragraph>{t('backup.preview.nobody')}</Paragraph>}
      {locationAccess.map(({ name, phone, reasons }) => {
        // The number is always shown, because a file can give any name to any number.
        const number = formatPhoneNumber(phone, null);
        return (
          <StatusRow
            key={phone}
            tone="info"
            icon="map-marker"
            title={name === number ? number : `${name}\n${number}`}
            detail={reasons.map(reason => t(`backup.preview.reasons.${reason}`)).join('\n')}
          />
        );
      })}
      {setup.settings.showsMedicalIdOnLockScreen && (
        <StatusRow
          tone="warning"
          title={t('settings.lockScreen.title')}
          detail={t('settings.lockScreen.detail')}
        />
      )}
    </>
  );
}
