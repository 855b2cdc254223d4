import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { NavigationRow } from '../../components/NavigationRow';
import { Screen } from '../../components/Screen';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useCommit } from '../../hooks/useSave';
import { useStoredData } from '../../hooks/useStoredData';
import { acknowledgeDamagedRecords, listDamagedAreas } from '../../services/safety/damagedRecords';

const AREA_EDITORS = {
  sos: { routeName: 'SosSettings', icon: 'alarm-light' },
  contacts: { routeName: 'ContactList', icon: 'account-multiple' },
  medical: { routeName: 'MedicalEditor', icon: 'medical-bag' },
  sharing: { routeName: 'LocationSettings', icon: 'map-marker-radius' },
  apps: { routeName: 'AppsEditor', icon: 'apps' },
  settings: { routeName: 'Settings', icon: 'cog' },
} as const;

export function DamagedRecordsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const commit = useCommit();
  const areas = listDamagedAreas(useStoredData(data => data.quarantine));

  async function acknowledgeRecords(): Promise<void> {
    if (await commit(acknowledgeDamagedRecords)) {
      closeScreen();
    }
  }

  const actions = (
    <BigButton
      label={areas.length > 0 ? t('safety.damagedRecords.acknowledge') : t('common.ok')}
      icon="check"
      variant="primary"
      onPress={acknowledgeRecords}
    />
  );
  return (
    <Screen
      title={t('safety.damagedRecords.title')}
      subtitle={t(`safety.damagedRecords.${areas.length > 0 ? 'explanation' : 'historyOnly'}`)}
      actions={actions}
    >
      {areas.map(area => (
        <NavigationRow
          key={area}
          title={t(`safety.damagedRecords.areas.${area}`)}
          icon={AREA_EDITORS[area].icon}
          onPress={() => navigation.navigate(AREA_EDITORS[area].routeName)}
        />
      ))}
    </Screen>
  );
}
