import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../components/NavigationRow';
import { Screen } from '../../components/Screen';
import { MAX_LOCATION_SENDS } from '../../constants/limits';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { listEnabledSchedules, listLowBatteryContacts } from '../../services/sharing/sharingConfig';
import { joinNames } from '../../services/sharing/sharingRecipients';
import { SharingWarning } from './SharingWarning';
import { useSharingConfig } from './useSharingConfig';

export function LocationSettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const config = useSharingConfig();
  const supportsIncomingSms = useDeviceStatus(status => status.supportsIncomingSms);
  const requesterNames = joinNames(config.trustedRequesters.filter(({ enabled }) => enabled));
  const scheduleCount = listEnabledSchedules(config).length;

  return (
    <Screen title={t('location.settings.title')} subtitle={t('location.settings.explanation')}>
      <SharingWarning />
      <NavigationRow
        icon="account-question"
        title={t('location.trusted.title')}
        detail={
          supportsIncomingSms
            ? requesterNames || t('common.off')
            : t('location.trusted.unavailableTitle')
        }
        onPress={() => navigation.navigate('TrustedRequesterList')}
      />
      <NavigationRow
        icon="calendar-clock"
        title={t('location.schedules.title')}
        detail={
          scheduleCount > 0
            ? t('location.settings.scheduleCount', { count: scheduleCount })
            : t('common.off')
        }
        onPress={() => navigation.navigate('ScheduleList')}
      />
      <NavigationRow
        icon="battery-alert-variant-outline"
        title={t('location.lowBattery.title')}
        detail={joinNames(listLowBatteryContacts(config)) || t('common.off')}
        onPress={() => navigation.navigate('LowBatteryEditor')}
      />
      <NavigationRow
        icon="history"
        title={t('location.log.title')}
        detail={t('location.settings.logDetail', { limit: MAX_LOCATION_SENDS })}
        onPress={() => navigation.navigate('LocationLog')}
      />
    </Screen>
  );
}
