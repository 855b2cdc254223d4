import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { Screen } from '../../components/Screen';
import { StatusRow } from '../../components/StatusRow';
import { useDialogs } from '../../hooks/useDialogs';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useStoredData } from '../../hooks/useStoredData';
import { hasPin } from '../../services/pin/pinService';

export function PinSettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pin: pinService } = useServices();
  const { requestConfirmation } = useDialogs();
  const save = useSave();
  const isPinSet = useStoredData(data => hasPin(data.settings));

  async function removePin(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('pin.removeTitle'),
      message: t('pin.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await save(pinService.removePin);
    }
  }

  const actions = (
    <>
      <BigButton
        label={isPinSet ? t('pin.change') : t('pin.set')}
        icon="dialpad"
        variant="primary"
        onPress={() => navigation.navigate('PinEditor')}
      />
      {isPinSet && (
        <BigButton
          label={t('pin.remove')}
          icon="lock-open-variant"
          variant="danger"
          onPress={removePin}
        />
      )}
    </>
  );
  return (
    <Screen title={t('pin.title')} subtitle={t('pin.explanation')} actions={actions}>
      <StatusRow
        tone={isPinSet ? 'success' : 'info'}
        icon={isPinSet ? 'lock' : 'lock-open-variant'}
        title={isPinSet ? t('pin.isSet') : t('pin.isNotSet')}
      />
      <StatusRow tone="warning" title={t('pin.backupAdvice')} detail={t('pin.noRecovery')} />
    </Screen>
  );
}
