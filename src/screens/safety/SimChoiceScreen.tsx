import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Screen } from '../../components/Screen';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useCommit } from '../../hooks/useSave';
import { useStoredData } from '../../hooks/useStoredData';
import { updateSettings } from '../../services/settingsUpdates';
import { formatSimLabel } from './simLabel';

export function SimChoiceScreen() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const commit = useCommit();
  const simCards = useDeviceStatus(status => status.simCards);
  const selectedId = useStoredData(data => data.settings.simSubscriptionId);

  async function selectSim(simSubscriptionId: number | null): Promise<void> {
    if (await commit(updateSettings({ simSubscriptionId }))) {
      closeScreen();
    }
  }

  const choices = [
    ...simCards.map(simCard => ({
      value: simCard.subscriptionId,
      label: formatSimLabel(t, simCard),
    })),
    { value: null, label: t('safety.sim.automatic') },
  ];
  return (
    <Screen title={t('safety.sim.title')}>
      <ChoiceGroup
        label={t('safety.sim.label')}
        hint={t('safety.sim.hint')}
        choices={choices}
        value={selectedId}
        onChange={selectSim}
      />
    </Screen>
  );
}
