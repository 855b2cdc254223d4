import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { EmptyState } from '../../components/EmptyState';
import { ProgressRow } from '../../components/ProgressRow';
import { Screen } from '../../components/Screen';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useAppDialogs, useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import type { Backup } from '../../services/backup/backupFormat';
import { openBackup, restoreBackup } from '../../services/backup/restoreBackup';
import { hasSetupRecords } from '../../services/backup/setupSelection';
import { BackupPreview } from './BackupPreview';
import { describeBackupProblem } from './describeBackupProblem';

export function RestoreBackupScreen() {
  const [backup, setBackup] = useState<Backup | null>(null);
  return backup === null ? (
    <ChooseFileStep onOpen={setBackup} />
  ) : (
    <ConfirmStep backup={backup} onBack={() => setBackup(null)} />
  );
}

function ChooseFileStep({ onOpen }: { onOpen(backup: Backup): void }) {
  const { t } = useTranslation();
  const services = useServices();
  const { showMessage } = useDialogs();
  const [isReading, setIsReading] = useState(false);

  async function chooseFile(): Promise<void> {
    setIsReading(true);
    const result = await services.setupSession.runWithSystemUi(() => openBackup(services));
    setIsReading(false);
    if (result?.isValid) {
      onOpen(result.backup);
    } else if (result !== null) {
      await showMessage({
        title: t('backup.restore.failedTitle'),
        message: describeBackupProblem(t, result.problem),
      });
    }
  }

  const chooseButton = (
    <BigButton
      label={t('backup.restore.choose')}
      icon="folder-open"
      variant="primary"
      onPress={chooseFile}
    />
  );
  return (
    <Screen
      title={t('backup.restore.title')}
      actions={isReading ? <ProgressRow title={t('backup.restore.reading')} /> : chooseButton}
    >
      <EmptyState
        icon="backup-restore"
        title={t('backup.restore.introTitle')}
        message={t('backup.restore.intro')}
      />
    </Screen>
  );
}

function ConfirmStep({ backup, onBack }: { backup: Backup; onBack(): void }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const services = useServices();
  const { requestConfirmation, showMessage } = useAppDialogs();
  const [isRestoring, setIsRestoring] = useState(false);

  function confirmReplacement(): Promise<boolean> {
    return requestConfirmation({
      title: t('backup.restore.confirmTitle'),
      message: t('backup.restore.confirmMessage'),
      confirmLabel: t('backup.restore.confirm'),
      isDestructive: true,
    });
  }

  async function restoreSetup(): Promise<void> {
    if (hasSetupRecords(services.store.getData()) && !(await confirmReplacement())) {
      return;
    }
    setIsRestoring(true);
    try {
      await restoreBackup(services, backup);
    } catch {
      setIsRestoring(false);
      return showMessage({
        title: t('backup.restore.failedTitle'),
        message: t('common.saveFailedMessage'),
      });
    }
    closeScreen();
    // `t` is bound to the language from before the restore.
    const { i18n } = services;
    await showMessage({
      title: i18n.t('backup.restore.doneTitle'),
      message: i18n.t('backup.restore.doneMessage'),
    });
  }

  // The button is not pinned, so that reaching it passes everyone who would get the position.
  return isRestoring ? (
    <Screen title={t('backup.restore.title')}>
      <ProgressRow title={t('backup.restore.progress')} />
    </Screen>
  ) : (
    <Screen title={t('backup.preview.title')} onBack={onBack}>
      <BackupPreview backup={backup} />
      <BigButton
        label={t('backup.restore.action')}
        icon="backup-restore"
        variant="primary"
        onPress={restoreSetup}
      />
    </Screen>
  );
}
