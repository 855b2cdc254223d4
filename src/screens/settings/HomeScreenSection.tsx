import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../components/NavigationRow';
import { SectionHeading } from '../../components/SectionHeading';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useStoredData } from '../../hooks/useStoredData';
import { hasPin } from '../../services/pin/pinService';
import { SettingSwitch } from './SettingSwitch';

export function HomeScreenSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isDefaultHome = useDeviceStatus(status => status.isDefaultHome);
  const isPinSet = useStoredData(data => hasPin(data.settings));
  return (
    <>
      <SectionHeading>{t('settings.sections.homeScreen')}</SectionHeading>
      <NavigationRow
        icon="account-multiple"
        title={t('settings.people.title')}
        detail={t('settings.people.detail')}
        onPress={() => navigate('ContactList')}
      />
      <NavigationRow
        icon="apps"
        title={t('settings.apps.title')}
        detail={t('settings.apps.detail')}
        onPress={() => navigate('AppsEditor')}
      />
      <NavigationRow
        icon="home"
        title={t('settings.homeRole.title')}
        detail={
          isDefaultHome ? t('settings.homeRole.isDefault') : t('settings.homeRole.isNotDefault')
        }
        onPress={() => navigate('HomeRoleSettings')}
      />
      <NavigationRow
        icon="format-size"
        title={t('settings.display.title')}
        detail={t('settings.display.detail')}
        onPress={() => navigate('DisplaySettings')}
      />
      <SettingSwitch
        name="hidesEmptyTiles"
        title={t('settings.hideEmptyTiles.title')}
        detail={t('settings.hideEmptyTiles.detail')}
      />
      <SettingSwitch
        name="requiresPinToSwitchHome"
        title={t('settings.switchHomePin.title')}
        detail={isPinSet ? undefined : t('settings.switchHomePin.needsPin')}
      />
    </>
  );
}
