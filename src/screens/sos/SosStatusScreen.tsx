import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useStoredData } from '../../hooks/useStoredData';
import { getCurrentEvent } from '../../services/sos/eventQueries';
import { SosStatusView } from './SosStatusView';

export function SosStatusScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useStoredData(getCurrentEvent);

  // A late load discards an event that was stopped or had expired while storage was unreadable.
  if (event === undefined) {
    return <Screen title={t('sos.headline.ended')} subtitle={t('sos.status.holdAgain')} />;
  }
  return (
    <SosStatusView
      event={event}
      onBack={navigation.goBack}
      onOpenMedicalId={() => navigation.navigate('MedicalId')}
    />
  );
}
