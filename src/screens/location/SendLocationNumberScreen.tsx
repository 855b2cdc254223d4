import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { PhoneField } from '../../components/PhoneField';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRegion } from '../../hooks/useRegion';
import { normalizeTextableNumber, type PhoneNumberError } from '../../utils/phoneNumber';

export function SendLocationNumberScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const region = useRegion();
  const [input, setInput] = useState('');
  const [error, setError] = useState<PhoneNumberError | null>(null);
  const disableDiscardGuard = useDiscardGuard(input !== '');

  function changeInput(text: string): void {
    setInput(text);
    setError(null);
  }

  function openPreview(): void {
    const result = normalizeTextableNumber(input, region);
    if (result.isValid) {
      disableDiscardGuard();
      navigation.navigate('SendLocationPreview', { phone: result.phone });
    } else {
      setError(result.error);
    }
  }

  return (
    <Screen
      title={t('location.send.typeNumber')}
      barAction={
        <BigButton label={t('location.send.next')} variant="primary" onPress={openPreview} />
      }
    >
      <PhoneField
        value={input}
        error={error}
        autoFocus
        onChangeText={changeInput}
        onSubmitEditing={openPreview}
      />
    </Screen>
  );
}
