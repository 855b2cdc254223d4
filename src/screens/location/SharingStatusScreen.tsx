import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StatusRow } from '../../components/StatusRow';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useIsSetupLocked } from '../../hooks/useIsSetupLocked';
import { useRequestPermission } from '../../hooks/useRequestPermission';
import { useStoredData } from '../../hooks/useStoredData';
import { listSharingRecipients } from '../../services/sharing/sharingRecipients';
import { SharingRecipientCard } from './SharingRecipientCard';
import { useSharingConfig } from './useSharingConfig';

export function SharingStatusScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestPermission = useRequestPermission();
  const isSetupLocked = useIsSetupLocked();
  const isSuspended = useStoredData(data => data.sharingState.isSuspended);
  const supportsIncomingSms = useDeviceStatus(status => status.supportsIncomingSms);
  const canShowNotice = useDeviceStatus(status => status.permissions.notifications);
  const recipients = listSharingRecipients(useSharingConfig(), { supportsIncomingSms });
  const isActive = recipients.length > 0 && !isSuspended;

  return (
    <Screen
      title={t('location.status.title')}
      subtitle={isActive ? t('location.status.explanation') : undefined}
      barAction={
        <BigButton
          label={t('location.status.change')}
          icon={isSetupLocked ? 'lock' : 'pencil'}
          onPress={() => navigation.navigate('LocationSettings')}
        />
      }
    >
      {isSuspended && (
        <StatusRow
          tone="pending"
          title={t('location.problems.suspended')}
          detail={t('location.problems.suspendedDetail')}
          isHighlighted
        />
      )}
      {isActive && !canShowNotice && (
        <StatusRow
          tone="warning"
          title={t('location.status.noticeBlockedTitle')}
          detail={t('location.status.noticeBlockedDetail')}
          action={{
            label: t('location.problems.allow'),
            onPress: () => requestPermission('notifications'),
          }}
          isHighlighted
        />
      )}
      {recipients.map(recipient => (
        <SharingRecipientCard key={recipient.phone} recipient={recipient} />
      ))}
      {recipients.length === 0 && (
        <EmptyState
          icon="map-marker-off-outline"
          title={t('location.status.emptyTitle')}
          message={t('location.status.emptyMessage')}
        />
      )}
    </Screen>
  );
}
