import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../components/NavigationRow';
import { SectionHeading } from '../../components/SectionHeading';

export function SafetySection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <SectionHeading>{t('settings.sections.safety')}</SectionHeading>
      <NavigationRow
        icon="shield-check"
        title={t('settings.safetyCheck.title')}
        detail={t('settings.safetyCheck.detail')}
        onPress={() => navigate('SafetyCheck')}
      />
      <NavigationRow
        icon="alarm-light"
        title={t('settings.sos.title')}
        detail={t('settings.sos.detail')}
        onPress={() => navigate('SosSettings')}
      />
      <NavigationRow
        icon="map-marker"
        title={t('settings.location.title')}
        detail={t('settings.location.detail')}
        onPress={() => navigate('LocationSettings')}
      />
    </>
  );
}
