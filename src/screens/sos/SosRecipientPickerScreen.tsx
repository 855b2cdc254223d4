import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { ContactPicker } from '../../components/ContactPicker';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRegion } from '../../hooks/useRegion';
import { useCommit } from '../../hooks/useSave';
import { useStoredData } from '../../hooks/useStoredData';
import { isCallableContact, sortContacts } from '../../services/people';
import { addSosRecipient } from '../../services/sos/sosRecipients';
import { normalizePhoneNumber } from '../../utils/phoneNumber';

export function SosRecipientPickerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const region = useRegion();
  const contacts = useStoredData(data => data.contacts);
  const recipients = useStoredData(data => data.sosRecipients);
  const [input, setInput] = useState('');
  const [error, setError] = useState<string | null>(null);
  const disableDiscardGuard = useDiscardGuard(input.trim() !== '');
  const addedPhones = recipients.map(({ phone }) => phone);
  const candidates = sortContacts(contacts.filter(isCallableContact)).filter(
    ({ phone }) => !addedPhones.includes(phone),
  );

  async function addRecipient(phone: string, contactId: string | null): Promise<void> {
    if (await commit(addSosRecipient({ contactId, phone }))) {
      disableDiscardGuard();
      navigation.goBack();
    }
  }

  async function addTypedNumber(): Promise<void> {
    const result = normalizePhoneNumber(input, region);
    if (!result.isValid) {
      setError(t(`common.phoneErrors.${result.error}`));
    } else if (addedPhones.includes(result.phone)) {
      setError(t('sos.picker.duplicate'));
    } else {
      const contact = candidates.find(({ phone }) => phone === result.phone);
      await addRecipient(result.phone, contact?.id ?? null);
    }
  }

  function changeInput(value: string): void {
    setInput(value);
    setError(null);
  }

  return (
    <Screen
      title={t('sos.picker.title')}
      barAction={
        <BigButton label={t('common.add')} icon="plus" variant="primary" onPress={addTypedNumber} />
      }
    >
      <ContactPicker contacts={candidates} onPick={({ id, phone }) => addRecipient(phone, id)} />
      <TextField
        label={t(candidates.length > 0 ? 'sos.picker.typeNumber' : 'common.phoneNumber')}
        inputMode="tel"
        value={input}
        error={error}
        onChangeText={changeInput}
        onSubmitEditing={addTypedNumber}
      />
    </Screen>
  );
}
