import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../constants/limits';
import type { ContactErrors } from '../services/contacts/contactDraft';
import { countCharacters, normalizeLine } from '../utils/text';
import { TextField, type TextFieldProps } from './TextField';

interface NameFieldProps extends Omit<TextFieldProps, 'label' | 'error'> {
  error: ContactErrors['name'];
}

/** The input for a contact's name. */
export function NameField({ error, ...fieldProps }: NameFieldProps) {
  const { t } = useTranslation();
  const length = countCharacters(normalizeLine(fieldProps.value));
  return (
    <TextField
      {...fieldProps}
      label={t('contacts.editor.name')}
      error={error && t(`contacts.nameErrors.${error}`, { length, limit: MAX_NAME_LENGTH })}
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}
