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
import type { DraftErrors } from '../../services/contacts/contactDraft';
import { saveContact } from '../../services/contacts/contactUpdates';
import {
  listTypedSosNumbers,
  validateTypedRecipient,
  type TypedRecipient,
} from '../../services/contacts/typedRecipient';
import type { Contact } from '../../storage/records/contact';
import { createId } from '../../utils/ids';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { countCharacters, normalizeLine } from '../../utils/text';
import type { ScreenProps } from '../navigation/RouteDefinition';
import type { LocationRouteParams, NewRecipientResult } from './routes';

/** Saves a typed person as a contact without a tile, so that every picker then offers them. */
export function NewRecipientScreen({ route }: ScreenProps<LocationRouteParams['NewRecipient']>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device, store } = useServices();
  const commit = useCommit();
  const region = useRegion();
  const [sosNumbers] = useState(() => listTypedSosNumbers(store.getData()));
  const [input, setInput] = useState<TypedRecipient>({ name: '', phone: '' });
  const [errors, setErrors] = useState<DraftErrors>({});
  const disableDiscardGuard = useDiscardGuard(input.name !== '' || input.phone !== '');

  function changeField(fieldName: keyof TypedRecipient, text: string): void {
    setInput({ ...input, [fieldName]: text });
    setErrors({ ...errors, [fieldName]: undefined });
  }

  function returnContact({ id }: Contact): void {
    disableDiscardGuard();
    const result: NewRecipientResult = { newContactId: id };
    navigation.dispatch(StackActions.popTo(route.params.returnRouteName, result, { merge: true }));
  }

  async function addRecipient(): Promise<void> {
    const result = validateTypedRecipient(input, region);
    if (!result.isValid) {
      setErrors(result.errors);
      return;
    }
    const existingContact = store
      .getData()
      .contacts.find(({ phone }) => phone === result.fields.phone);
    if (existingContact !== undefined) {
      returnContact(existingContact);
      return;
    }
    const contact = { ...result.fields, id: createId(), createdAt: device.clock.getTime() };
    if (await commit(saveContact(contact, { isSosRecipient: null, vacatedPosition: null }))) {
      returnContact(contact);
    }
  }

  const nameError =
    errors.name &&
    t(`contacts.nameErrors.${errors.name}`, {
      length: countCharacters(normalizeLine(input.name)),
      limit: MAX_NAME_LENGTH,
    });
  return (
    <Screen
      title={t('location.person.title')}
      barAction={
        <BigButton label={t('common.add')} icon="plus" variant="primary" onPress={addRecipient} />
      }
    >
      <TextField
        label={t('contacts.editor.name')}
        value={input.name}
        error={nameError}
        autoCapitalize="words"
        autoFocus
        onChangeText={text => changeField('name', text)}
      />
      <PhoneField
        value={input.phone}
        error={errors.phone}
        onChangeText={text => changeField('phone', text)}
      />
      {sosNumbers.map(phone => (
        <BigButton
          key={phone}
          label={t('location.person.useSosNumber', { number: formatPhoneNumber(phone, region) })}
          size="minimum"
          onPress={() => changeField('phone', phone)}
        />
      ))}
      <Paragraph>{t('location.person.explanation')}</Paragraph>
    </Screen>
  );
}
