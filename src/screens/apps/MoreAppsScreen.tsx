import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SideTitle } from '../../components/SideTitle';
import { useIsSetupLocked } from '../../hooks/useIsSetupLocked';
import { useTheme } from '../../hooks/useTheme';
import { AppPage } from './AppPage';
import { useLaunchApp } from './useLaunchApp';

export function MoreAppsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSetupLocked = useIsSetupLocked();
  const launchApp = useLaunchApp();
  const { isLandscape } = useTheme();
  const title = t('apps.moreApps.title');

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
    <ScreenFrame actions={isLandscape && <SideTitle title={title} />} barAction={editButton}>
      <AppPage
        header={isLandscape ? undefined : <ScreenTitle title={title} />}
        emptyState={emptyState}
        onAppPress={launchApp}
      />
    </ScreenFrame>
  );
}
