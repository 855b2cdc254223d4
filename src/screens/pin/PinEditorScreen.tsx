import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Paragraph } from '../../components/Paragraph';
import { Screen } from '../../components/Screen';
import { useDialogs } from '../../hooks/useDialogs';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { PinKeypad } from './PinKeypad';

export function PinEditorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pin: pinService } = useServices();
  const { showMessage } = useDialogs();
  const save = useSave();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  async function handleSubmit(pin: string): Promise<void> {
    if (pin !== firstEntry) {
      setHasMismatch(firstEntry !== null);
      setFirstEntry(firstEntry === null ? pin : null);
    } else if (await save(() => pinService.setPin(pin))) {
      // Setting a PIN locks setup, so the screens below this one would only show the prompt.
      navigation.dispatch(StackActions.popToTop());
      showMessage({ title: t('pin.savedTitle'), message: t('pin.savedMessage') });
    }
  }

  return (
    <Screen title={firstEntry === null ? t('pin.newTitle') : t('pin.repeatTitle')}>
      <Paragraph variant="caption">{t('pin.newHint')}</Paragraph>
      <PinKeypad onSubmit={handleSubmit} error={hasMismatch ? t('pin.mismatch') : null} />
    </Screen>
  );
}
