import { useTranslation } from 'react-i18next';
import { ContactPicker } from '../../components/ContactPicker';
import { FormScreen } from '../../components/FormScreen';
import { TextField } from '../../components/TextField';
import { useForm } from '../../hooks/useForm';
import { useRegion } from '../../hooks/useRegion';
import { useStoredData } from '../../hooks/useStoredData';
import { isCallableContact, sortContacts } from '../../services/people';
import { addSosRecipient } from '../../services/sos/sosRecipients';
import { normalizePhoneNumber } from '../../utils/phoneNumber';
import type { ValidationResult } from '../../utils/validation';

export function SosRecipientPickerScreen() {
  const { t } = useTranslation();
  const region = useRegion();
  const contacts = useStoredData(data => data.contacts);
  const recipients = useStoredData(data => data.sosRecipients);
  const form = useForm({
    createDraft: () => ({ phone: '' }),
    validateDraft,
    onSubmit: addTypedNumber,
    hasDraftChanged: ({ phone }) => phone.trim() !== '',
  });
  const addedPhones = recipients.map(({ phone }) => phone);
  const candidates = sortContacts(contacts.filter(isCallableContact)).filter(
    ({ phone }) => !addedPhones.includes(phone),
  );

  function validateDraft(draft: { phone: string }): ValidationResult<string, { phone: string }> {
    const result = normalizePhoneNumber(draft.phone, region);
    if (!result.isValid) {
      return { isValid: false, errors: { phone: t(`common.phoneErrors.${result.error}`) } };
    }
    return addedPhones.includes(result.phone)
      ? { isValid: false, errors: { phone: t('sos.picker.duplicate') } }
      : { isValid: true, values: result.phone };
  }

  function addRecipient(phone: string, contactId: string | null): Promise<void> {
    return form.commitAndClose(addSosRecipient({ contactId, phone }));
  }

  function addTypedNumber(phone: string): Promise<void> {
    return addRecipient(phone, candidates.find(contact => contact.phone === phone)?.id ?? null);
  }

  return (
    <FormScreen
      form={form}
      title={t('sos.picker.title')}
      submitButton={{ label: t('common.add'), icon: 'plus' }}
    >
      <ContactPicker contacts={candidates} onPick={({ id, phone }) => addRecipient(phone, id)} />
      <TextField
        label={t(candidates.length > 0 ? 'sos.picker.typeNumber' : 'common.phoneNumber')}
        inputMode="tel"
        value={form.draft.phone}
        error={form.errors.phone}
        onChangeText={phone => form.updateDraft({ phone })}
        onSubmitEditing={form.submitDraft}
      />
    </FormScreen>
  );
}
