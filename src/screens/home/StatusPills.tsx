import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill, type StatusPillProps } from '../../components/StatusPill';
import { useDialogs } from '../../hooks/useDialogs';
import { useEnableRinger } from '../../hooks/useEnableRinger';
import { useHomePills } from '../../hooks/useHomePills';
import { useRequestHomeRole } from '../../hooks/useRequestHomeRole';
import { useStoredData } from '../../hooks/useStoredData';
import type { PillName } from '../../services/safety/homePills';
import { getEndedEvent } from '../../services/sos/eventQueries';
import { EndedSosPill } from './EndedSosPill';

export const StatusPills = memo(function StatusPillsView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useDialogs();
  const enableRinger = useEnableRinger();
  const requestHomeRole = useRequestHomeRole();
  const pillNames = useHomePills();
  const endedEvent = useStoredData(getEndedEvent);

  function showBatteryAdvice(): Promise<void> {
    return showMessage({
      title: t('safety.batteryLowTitle'),
      message: t('safety.batteryLowMessage'),
    });
  }

  function getPillProps(name: PillName): StatusPillProps {
    switch (name) {
      case 'sosRunning':
      case 'sosRetrying':
      case 'testSosRunning':
        return {
          label: t(`safety.pills.${name}`),
          icon: 'alarm-light',
          color: 'errorText',
          onPress: () => navigation.navigate('SosStatus'),
        };
      case 'scheduleOn':
      case 'sharingOn':
        return {
          label: t(`safety.pills.${name}`),
          icon: 'map-marker-radius',
          color: 'accentText',
          onPress: () => navigation.navigate('SharingStatus'),
        };
      case 'ringerOff':
        return { label: t('safety.pills.ringerOff'), icon: 'volume-off', onPress: enableRinger };
      case 'homeRoleLost':
        return { label: t('safety.pills.homeRoleLost'), icon: 'home', onPress: requestHomeRole };
      case 'batteryLow':
        return {
          label: t('safety.pills.batteryLow'),
          icon: 'battery-alert',
          onPress: showBatteryAdvice,
        };
      default:
        return {
          label: t(`safety.findings.${name}`),
          icon: 'alert',
          onPress: () => navigation.navigate('SafetyCheck'),
        };
    }
  }

  return (
    <>
      {pillNames.map(name => (
        <StatusPill key={name} {...getPillProps(name)} />
      ))}
      {endedEvent && <EndedSosPill event={endedEvent} />}
    </>
  );
});
