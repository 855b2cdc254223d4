import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useIsSetupLocked } from '../../hooks/useIsSetupLocked';
import { AppPage } from './AppPage';
import { useLaunchApp } from './useLaunchApp';

export function MoreAppsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSetupLocked = useIsSetupLocked();
  const launchApp = useLaunchApp();

  const editButton = (
    <BigButton
      label={t('common.edit')}
      icon={isSetupLocked ? 'lock' : 'pencil'}
      onPress={() => navigation.navigate('AppsEditor')}
    />
  );
  const emptyState = (
    <EmptyState
      icon="apps"
      title={t('apps.moreApps.emptyTitle')}
      message={t('apps.moreApps.emptyMessage')}
    />
  );
  return (
    <ScreenFrame barAction={editButton}>
      <AppPage
        header={<ScreenTitle title={t('apps.moreApps.title')} />}
        emptyState={emptyState}
        onAppPress={launchApp}
      />
    </ScreenFrame>
  );
}
