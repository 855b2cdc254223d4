import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { ContactPicker } from '../../components/ContactPicker';
import { PhoneField } from '../../components/PhoneField';
import { SectionHeading } from '../../components/SectionHeading';
import { useRegion } from '../../hooks/useRegion';
import { useStoredData } from '../../hooks/useStoredData';
import { isCallableContact, sortContacts, type ContactWithPhone } from '../../services/people';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { MedicalTextField } from './MedicalTextField';
import type { MedicalFormState } from './useMedicalForm';

export function DoctorFields({ form }: { form: MedicalFormState }) {
  const { t } = useTranslation();
  const region = useRegion();
  const contacts = useStoredData(data => data.contacts).filter(isCallableContact);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function copyContact({ name, phone }: ContactWithPhone): void {
    form.updateDraft({ doctorName: name, doctorPhone: formatPhoneNumber(phone, region) });
    setIsPickerOpen(false);
  }

  return (
    <>
      <SectionHeading>{t('medical.sections.doctor')}</SectionHeading>
      {contacts.length > 0 && (
        <BigButton
          label={isPickerOpen ? t('common.cancel') : t('medical.editor.chooseDoctor')}
          icon={isPickerOpen ? 'close' : 'account-multiple'}
          size="minimum"
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      )}
      {isPickerOpen && <ContactPicker contacts={sortContacts(contacts)} onPick={copyContact} />}
      <MedicalTextField
        form={form}
        fieldName="doctorName"
        label={t('medical.editor.doctorName')}
        autoCapitalize="words"
      />
      <PhoneField
        label={t('medical.editor.doctorPhone')}
        value={form.draft.doctorPhone}
        error={form.errors.doctorPhone}
        onChangeText={doctorPhone => form.updateDraft({ doctorPhone })}
      />
    </>
  );
}
