import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { Paragraph } from '../../components/Paragraph';
import { TextField } from '../../components/TextField';
import { MAX_KEYWORD_LENGTH } from '../../constants/sharing';
import { useForm } from '../../hooks/useForm';
import { useStoredData } from '../../hooks/useStoredData';
import { updateSettings } from '../../services/settingsUpdates';
import {
  findKeywordError,
  normalizeKeyword,
  type KeywordError,
} from '../../services/sharing/keyword';
import type { ValidationResult } from '../../utils/validation';

function validateDraft(draft: {
  keyword: string;
}): ValidationResult<string, { keyword: KeywordError }> {
  const keyword = normalizeKeyword(draft.keyword);
  const error = findKeywordError(keyword);
  return error === null
    ? { isValid: true, values: keyword }
    : { isValid: false, errors: { keyword: error } };
}

export function KeywordEditorScreen() {
  const { t } = useTranslation();
  const storedKeyword = useStoredData(data => data.settings.keyword);
  const form = useForm({
    createDraft: () => ({ keyword: storedKeyword }),
    validateDraft,
    onSubmit: saveKeyword,
  });
  const error = form.errors.keyword;

  function saveKeyword(keyword: string): Promise<void> {
    return form.commitAndClose(updateSettings({ keyword }));
  }

  return (
    <FormScreen form={form} title={t('location.keyword.title')}>
      <TextField
        label={t('location.keyword.label')}
        hint={t('location.keyword.hint')}
        value={form.draft.keyword}
        error={error && t(`location.keyword.errors.${error}`, { limit: MAX_KEYWORD_LENGTH })}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={keyword => form.updateDraft({ keyword })}
        onSubmitEditing={form.submitDraft}
      />
      <Paragraph>{t('location.keyword.reminder')}</Paragraph>
    </FormScreen>
  );
}
