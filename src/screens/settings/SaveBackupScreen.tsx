import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { ProgressRow } from '../../components/ProgressRow';
import { Screen } from '../../components/Screen';
import { StatusRow } from '../../components/StatusRow';
import { MAX_BACKUP_MEGABYTES } from '../../constants/backup';
import { useAppDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { saveBackup } from '../../services/backup/saveBackup';

export function SaveBackupScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const { showMessage } = useAppDialogs();
  const [isSaving, setIsSaving] = useState(false);

  async function saveFile(): Promise<void> {
    setIsSaving(true);
    const result = await services.setupSession.runWithSystemUi(() => saveBackup(services));
    setIsSaving(false);
    if (result.status === 'saved') {
      const count = result.omittedPhotoCount;
      await showMessage({
        title: t('backup.save.savedTitle'),
        message:
          count > 0 ? t('backup.save.photosOmitted', { count }) : t('backup.save.savedMessage'),
      });
    } else if (result.status === 'failed') {
      await showMessage({
        title: t('backup.save.failedTitle'),
        message: t(`backup.save.failures.${result.cause}`, { megabytes: MAX_BACKUP_MEGABYTES }),
      });
    }
  }

  const saveButton = (
    <BigButton
      label={t('backup.save.action')}
      icon="content-save"
      variant="primary"
      onPress={saveFile}
    />
  );
  return (
    <Screen
      title={t('backup.save.title')}
      actions={isSaving ? <ProgressRow title={t('backup.save.progress')} /> : saveButton}
    >
      <StatusRow
        tone="success"
        title={t('backup.save.includedTitle')}
        detail={t('backup.save.included')}
      />
      <StatusRow
        tone="info"
        icon="minus-circle-outline"
        title={t('backup.save.excludedTitle')}
        detail={t('backup.save.excluded')}
      />
      <StatusRow
        tone="warning"
        title={t('backup.save.privacyTitle')}
        detail={t('backup.save.privacy')}
      />
    </Screen>
  );
}
