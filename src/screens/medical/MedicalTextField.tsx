import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../components/TextField';
import type { TextFieldName } from '../../services/medical/draftValidation';
import { formatTextError } from './formatTextError';
import type { MedicalFormState } from './useMedicalForm';

/** A keystroke renders only its own input. */
const MemoizedTextField = memo(TextField);

interface MedicalTextFieldProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'multiline' | 'autoCapitalize'
> {
  form: MedicalFormState;
  fieldName: TextFieldName;
}

export function MedicalTextField({ form, fieldName, ...fieldProps }: MedicalTextFieldProps) {
  const { t } = useTranslation();
  const { draft, errors, updateDraft } = form;
  const updateText = useCallback(
    (text: string) => updateDraft({ [fieldName]: text }),
    [updateDraft, fieldName],
  );
  return (
    <MemoizedTextField
      {...fieldProps}
      value={draft[fieldName]}
      error={formatTextError(t, errors.text?.[fieldName])}
      autoCorrect={false}
      onChangeText={updateText}
    />
  );
}
