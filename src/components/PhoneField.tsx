import { useTranslation } from 'react-i18next';
import type { PhoneNumberError } from '../utils/phoneNumber';
import { TextField, type TextFieldProps } from './TextField';

interface PhoneFieldProps extends Omit<TextFieldProps, 'label' | 'error'> {
  /** Defaults to "Phone number". */
  label?: string;
  error?: PhoneNumberError | null;
}

export function PhoneField({ label, error, ...fieldProps }: PhoneFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...fieldProps}
      label={label ?? t('common.phoneNumber')}
      error={error && t(`common.phoneErrors.${error}`)}
      inputMode="tel"
    />
  );
}
