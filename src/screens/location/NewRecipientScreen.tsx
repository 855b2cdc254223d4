import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { FormScreen } from '../../components/FormScreen';
import { NameField } from '../../components/NameField';
import { Paragraph } from '../../components/Paragraph';
import { PhoneField } from '../../components/PhoneField';
import { useForm } from '../../hooks/useForm';
import { useRegion } from '../../hooks/useRegion';
import { useCommit } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import type { ContactFields } from '../../services/contacts/contactDraft';
import { saveContact } from '../../services/contacts/contactUpdates';
import {
  listTypedSosNumbers,
  validateTypedRecipient,
} from '../../services/contacts/typedRecipient';
import type { Contact } from '../../storage/records/contact';
import { createId } from '../../utils/ids';
import { formatPhoneNumber } from '../../utils/phoneNumber';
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
  const form = useForm({
    createDraft: () => ({ name: '', phone: '' }),
    validateDraft: draft => validateTypedRecipient(draft, region),
    onSubmit: addRecipient,
  });

  function returnContact({ id }: Contact): void {
    form.disableDiscardGuard();
    const result: NewRecipientResult = { newContactId: id };
    navigation.dispatch(StackActions.popTo(route.params.returnRouteName, result, { merge: true }));
  }

  async function addRecipient(fields: ContactFields): Promise<void> {
    const existingContact = store.getData().contacts.find(({ phone }) => phone === fields.phone);
    if (existingContact !== undefined) {
      returnContact(existingContact);
      return;
    }
    const contact = { ...fields, id: createId(), createdAt: device.clock.getTime() };
    if (await commit(saveContact(contact, { isSosRecipient: null, vacatedPosition: null }))) {
      returnContact(contact);
    }
  }

  return (
    <FormScreen
      form={form}
      title={t('location.person.title')}
      submitButton={{ label: t('common.add'), icon: 'plus' }}
    >
      <NameField
        value={form.draft.name}
        error={form.errors.name}
        autoFocus
        onChangeText={name => form.updateDraft({ name })}
      />
      <PhoneField
        value={form.draft.phone}
        error={form.errors.phone}
        onChangeText={phone => form.updateDraft({ phone })}
      />
      {sosNumbers.map(phone => (
        <BigButton
          key={phone}
          label={t('location.person.useSosNumber', { number: formatPhoneNumber(phone, region) })}
          size="minimum"
          onPress={() => form.updateDraft({ phone })}
        />
      ))}
      <Paragraph>{t('location.person.explanation')}</Paragraph>
    </FormScreen>
  );
}
