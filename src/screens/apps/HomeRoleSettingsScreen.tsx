import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { Paragraph } from '../../components/Paragraph';
import { Screen } from '../../components/Screen';
import { StatusRow } from '../../components/StatusRow';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useDialogs } from '../../hooks/useDialogs';
import { useRequestHomeRole } from '../../hooks/useRequestHomeRole';
import { useRequestReturnShortcut } from '../../hooks/useRequestReturnShortcut';
import { useCommit } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useStoredData } from '../../hooks/useStoredData';
import { releaseHomeRole } from '../../services/apps/homeRole';
import { updateSettings } from '../../services/settingsUpdates';

export function HomeRoleSettingsScreen() {
  const isDefaultHome = useDeviceStatus(status => status.isDefaultHome);
  return isDefaultHome ? <ReleaseRoleScreen /> : <RequestRoleScreen />;
}

function ReleaseRoleScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const { requestConfirmation, showMessage } = useDialogs();

  async function chooseAnotherHome(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('apps.homeRole.releaseTitle'),
      message: t('apps.homeRole.releaseMessage'),
      confirmLabel: t('apps.homeRole.releaseConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const isOpened = await services.setupSession.runWithSystemUi(() => releaseHomeRole(services));
    if (!isOpened) {
      await showMessage({
        title: t('apps.homeRole.chooserFailedTitle'),
        message: t('apps.homeRole.chooserFailedMessage'),
      });
    }
  }

  const releaseButton = (
    <BigButton label={t('apps.homeRole.release')} onPress={chooseAnotherHome} />
  );
  return (
    <Screen title={t('apps.homeRole.title')} actions={releaseButton}>
      <StatusRow
        tone="success"
        title={t('apps.homeRole.isDefault')}
        detail={t('apps.homeRole.isDefaultDetail')}
      />
      <Paragraph>{t('apps.homeRole.releaseHint')}</Paragraph>
    </Screen>
  );
}

function RequestRoleScreen() {
  const { t } = useTranslation();
  const commit = useCommit();
  const requestHomeRole = useRequestHomeRole();
  const requestReturnShortcut = useRequestReturnShortcut();
  const isRoleLost = useStoredData(data => data.settings.expectsDefaultHome);

  const requestButton = (
    <BigButton label={t('apps.homeRole.request')} variant="primary" onPress={requestHomeRole} />
  );
  return (
    <Screen title={t('apps.homeRole.title')} actions={requestButton}>
      <StatusRow
        tone={isRoleLost ? 'warning' : 'info'}
        title={t('apps.homeRole.isNotDefault')}
        detail={t('apps.homeRole.isNotDefaultDetail')}
      />
      {isRoleLost && (
        <BigButton
          label={t('apps.homeRole.stopReminder')}
          size="minimum"
          onPress={() => commit(updateSettings({ expectsDefaultHome: false }))}
        />
      )}
      <Paragraph>{t('apps.shortcut.hint')}</Paragraph>
      <BigButton label={t('apps.shortcut.add')} size="minimum" onPress={requestReturnShortcut} />
    </Screen>
  );
}
