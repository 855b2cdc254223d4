import { useTranslation } from 'react-i18next';
import { StatusRow } from '../../components/StatusRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useRequestPermission } from '../../hooks/useRequestPermission';
import { useDialogs } from '../../hooks/useDialogs';
import { useSetting } from './useSetting';

export function LockScreenSwitch() {
  const { t } = useTranslation();
  const { requestConfirmation, showMessage } = useDialogs();
  const requestPermission = useRequestPermission();
  const [isOn, saveIsOn] = useSetting('showsMedicalIdOnLockScreen');
  const canNotify = useDeviceStatus(status => status.permissions.notifications);

  async function enableLockScreen(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.lockScreen.confirmTitle'),
      message: t('settings.lockScreen.confirmMessage'),
      confirmLabel: t('settings.lockScreen.confirm'),
    });
    if (!isConfirmed) {
      return;
    }
    if (await requestPermission('notifications')) {
      await saveIsOn(true);
    } else {
      await showMessage({
        title: t('settings.lockScreen.blockedTitle'),
        message: t('settings.lockScreen.blockedMessage'),
      });
    }
  }

  return (
    <>
      <SwitchRow
        title={t('settings.lockScreen.title')}
        detail={t('settings.lockScreen.detail')}
        isOn={isOn}
        onChange={isOn ? saveIsOn : enableLockScreen}
      />
      {isOn && !canNotify && (
        <StatusRow
          tone="warning"
          title={t('settings.lockScreen.blockedTitle')}
          detail={t('settings.lockScreen.blockedMessage')}
          action={{
            label: t('settings.lockScreen.allow'),
            onPress: () => requestPermission('notifications'),
          }}
        />
      )}
    </>
  );
}
