import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { Question } from '../../components/Question';
import { Screen } from '../../components/Screen';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useDialogs } from '../../hooks/useDialogs';
import { useRequestHomeRole } from '../../hooks/useRequestHomeRole';
import { useServices } from '../../hooks/useServices';
import { switchToStandardHome } from '../../services/apps/homeRole';

export function SwitchHomeScreen() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { launcher } = useServices().device;
  const { showMessage } = useDialogs();
  const requestHomeRole = useRequestHomeRole();
  const isDefaultHome = useDeviceStatus(status => status.isDefaultHome);

  async function switchHome(): Promise<void> {
    if (await switchToStandardHome(launcher)) {
      closeScreen();
    } else {
      await showMessage({
        title: t('apps.switchHome.failedTitle'),
        message: t('apps.switchHome.failedMessage'),
      });
    }
  }

  async function setDefaultHome(): Promise<void> {
    if (await requestHomeRole()) {
      closeScreen();
    }
  }

  if (isDefaultHome) {
    const confirmButton = (
      <BigButton
        label={t('apps.switchHome.confirm')}
        variant="primary"
        size="large"
        onPress={switchHome}
      />
    );
    return (
      <Screen actions={confirmButton}>
        <Question
          icon="swap-horizontal"
          title={t('apps.switchHome.title')}
          explanation={t('apps.switchHome.wayBack')}
        />
      </Screen>
    );
  }

  const actions = (
    <>
      <BigButton label={t('apps.homeRole.request')} variant="primary" onPress={setDefaultHome} />
      <BigButton label={t('apps.switchHome.leave')} onPress={switchHome} />
    </>
  );
  return (
    <Screen actions={actions}>
      <Question
        icon="home-outline"
        title={t('apps.homeRole.isNotDefault')}
        explanation={t('apps.switchHome.notDefaultHint')}
      />
    </Screen>
  );
}
