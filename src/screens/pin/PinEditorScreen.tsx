import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDialogs } from '../../hooks/useDialogs';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { KeypadScreen } from './KeypadScreen';
import { PinKeypad } from './PinKeypad';

export function PinEditorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pin: pinService } = useServices();
  const { showMessage } = useAppDialogs();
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
    <KeypadScreen
      title={firstEntry === null ? t('pin.newTitle') : t('pin.repeatTitle')}
      note={t('pin.newHint')}
    >
      <PinKeypad onSubmit={handleSubmit} error={hasMismatch ? t('pin.mismatch') : null} />
    </KeypadScreen>
  );
}
