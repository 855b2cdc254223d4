import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { PhoneField } from '../../components/PhoneField';
import { useForm } from '../../hooks/useForm';
import { useRegion } from '../../hooks/useRegion';
import { normalizeTextableNumber, type PhoneNumberError } from '../../utils/phoneNumber';
import type { ValidationResult } from '../../utils/validation';

export function SendLocationNumberScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const region = useRegion();
  const form = useForm({
    createDraft: () => ({ phone: '' }),
    validateDraft,
    onSubmit: openPreview,
  });

  function validateDraft(draft: {
    phone: string;
  }): ValidationResult<string, { phone: PhoneNumberError }> {
    const result = normalizeTextableNumber(draft.phone, region);
    return result.isValid
      ? { isValid: true, values: result.phone }
      : { isValid: false, errors: { phone: result.error } };
  }

  function openPreview(phone: string): void {
    form.disableDiscardGuard();
    navigation.navigate('SendLocationPreview', { phone });
  }

  return (
    <FormScreen
      form={form}
      title={t('location.send.typeNumber')}
      submitButton={{ label: t('location.send.next') }}
    >
      <PhoneField
        value={form.draft.phone}
        error={form.errors.phone}
        autoFocus
        onChangeText={phone => form.updateDraft({ phone })}
        onSubmitEditing={form.submitDraft}
      />
    </FormScreen>
  );
}
