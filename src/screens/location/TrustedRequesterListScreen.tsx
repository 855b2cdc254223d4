import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { EmptyState } from '../../components/EmptyState';
import { NavigationRow } from '../../components/NavigationRow';
import { Screen } from '../../components/Screen';
import { StatusRow } from '../../components/StatusRow';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useStoredData } from '../../hooks/useStoredData';
import { SharingWarning } from './SharingWarning';
import { TrustedRequesterItem } from './TrustedRequesterItem';

export function TrustedRequesterListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requesters = useStoredData(data => data.trustedRequesters);
  const keyword = useStoredData(data => data.settings.keyword);
  const lastRequestByPhone = useStoredData(data => data.sharingState.lastRequestByPhone);
  const supportsIncomingSms = useDeviceStatus(status => status.supportsIncomingSms);
  const items = requesters.map(requester => (
    <TrustedRequesterItem key={requester.id} requester={requester} />
  ));

  if (!supportsIncomingSms) {
    return (
      <Screen title={t('location.trusted.title')}>
        <StatusRow
          tone="warning"
          title={t('location.trusted.unavailableTitle')}
          detail={t('location.trusted.unavailableDetail')}
          isHighlighted
        />
        {items}
      </Screen>
    );
  }

  return (
    <Screen
      title={t('location.trusted.title')}
      subtitle={t('location.trusted.explanation', { keyword })}
      barAction={
        <BigButton
          label={t('common.add')}
          icon="plus"
          variant="primary"
          onPress={() => navigation.navigate('TrustedRequesterPicker')}
        />
      }
    >
      <SharingWarning />
      {items}
      {requesters.length === 0 && (
        <EmptyState
          icon="account-question-outline"
          title={t('location.trusted.emptyTitle')}
          message={t('location.trusted.emptyMessage')}
        />
      )}
      {requesters.some(({ phone }) => lastRequestByPhone[phone] === undefined) && (
        <StatusRow
          tone="info"
          title={t('location.trusted.untestedTitle')}
          detail={t('location.trusted.untestedDetail')}
        />
      )}
      <NavigationRow
        icon="message-text"
        title={t('location.keyword.title')}
        detail={keyword}
        onPress={() => navigation.navigate('KeywordEditor')}
      />
    </Screen>
  );
}
