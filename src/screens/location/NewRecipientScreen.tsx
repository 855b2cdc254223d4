import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { Paragraph } from '../../components/Paragraph';
import { PhoneField } from '../../components/PhoneField';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRegion } from '../../hooks/useRegion';
import { useCommit } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useStoredData } from '../../hooks/useStoredData';
import type { Contact } from '../../storage/records/contact';
import { createId } from '../../utils/ids';
import { formatPhoneNumber, isShortNumber, normalizeTextableNumber } from '../../utils/phoneNumber';
import { countCharacters, normalizeLine } from '../../utils/text';
import type { ScreenProps } from '../navigation/RouteDefinition';
import type { LocationRouteParams, NewRecipientResult } from './routes';

/** Saves a typed person as a contact without a tile, so that every picker offers them from then on. */
export function NewRecipientScreen({ route }: ScreenProps<LocationRouteParams['NewRecipient']>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices().device;
  const commit = useCommit();
  const region = useRegion();
  const contacts = useStoredData(data => data.contacts);
  const sosRecipients = useStoredData(data => data.sosRecipients);
  const [nameInput, setNameInput] = useState('');
  const [phoneInput, setPhoneInput] = useState('');
  const [showsErrors, setShowsErrors] = useState(false);
  const disableDiscardGuard = useDiscardGuard(nameInput !== '' || phoneInput !== '');

  const name = normalizeLine(nameInput);
  const nameError = findNameError(name);
  const phoneResult = normalizeTextableNumber(phoneInput, region);
  const typedSosNumbers = sosRecipients
    .filter(({ phone }) => !isShortNumber(phone) && findContact(phone) === undefined)
    .map(({ phone }) => formatPhoneNumber(phone, region));

  function findContact(phone: string): Contact | undefined {
    return contacts.find(contact => contact.phone === phone);
  }

  function returnContact({ id }: Contact): void {
    disableDiscardGuard();
    const result: NewRecipientResult = { newContactId: id };
    navigation.dispatch(StackActions.popTo(route.params.returnRouteName, result, { merge: true }));
  }

  async function saveContact(): Promise<void> {
    if (nameError !== null || !phoneResult.isValid) {
      setShowsErrors(true);
      return;
    }
    const { phone } = phoneResult;
    const existingContact = findContact(phone);
    if (existingContact !== undefined) {
      returnContact(existingContact);
      return;
    }
    const contact: Contact = {
      id: createId(),
      name,
      phone,
      email: null,
      photoUri: null,
      tilePosition: null,
      createdAt: clock.getTime(),
    };
    if (await commit(data => ({ contacts: [...data.contacts, contact] }))) {
      returnContact(contact);
    }
  }

  return (
    <Screen
      title={t('location.person.title')}
      barAction={
        <BigButton label={t('common.add')} icon="plus" variant="primary" onPress={saveContact} />
      }
    >
      <TextField
        label={t('contacts.editor.name')}
        value={nameInput}
        error={
          showsErrors && nameError
            ? t(`contacts.nameErrors.${nameError}`, {
                length: countCharacters(name),
                limit: MAX_NAME_LENGTH,
              })
            : null
        }
        autoCapitalize="words"
        autoFocus
        onChangeText={setNameInput}
      />
      <PhoneField
        value={phoneInput}
        error={showsErrors && !phoneResult.isValid ? phoneResult.error : null}
        onChangeText={setPhoneInput}
      />
      {typedSosNumbers.map(number => (
        <BigButton
          key={number}
          label={t('location.person.useSosNumber', { number })}
          size="minimum"
          onPress={() => setPhoneInput(number)}
        />
      ))}
      <Paragraph>{t('location.person.explanation')}</Paragraph>
    </Screen>
  );
}

function findNameError(name: string): 'empty' | 'too_long' | null {
  if (name === '') {
    return 'empty';
  }
  return countCharacters(name) > MAX_NAME_LENGTH ? 'too_long' : null;
}
