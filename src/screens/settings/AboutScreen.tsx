import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../components/NavigationRow';
import { Screen } from '../../components/Screen';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { TextCard } from './TextCard';

const TOPICS = ['stored', 'sent', 'limits', 'translations'] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const version = useDeviceStatus(status => status.appVersion);
  return (
    <Screen title={t('settings.about.title')} subtitle={t('settings.about.version', { version })}>
      {TOPICS.map(topic => (
        <TextCard
          key={topic}
          title={t(`settings.about.topics.${topic}.title`)}
          text={t(`settings.about.topics.${topic}.text`)}
        />
      ))}
      <NavigationRow
        icon="license"
        title={t('settings.licenses.title')}
        onPress={() => navigate('Licenses')}
      />
    </Screen>
  );
}
