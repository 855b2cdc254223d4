import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BigButton } from '../../components/BigButton';
import { Paragraph } from '../../components/Paragraph';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { MAX_KEYWORD_LENGTH } from '../../constants/sharing';
import { useStoredData } from '../../hooks/useStoredData';
import { updateSettings } from '../../services/settingsUpdates';
import {
  findKeywordError,
  normalizeKeyword,
  type KeywordError,
} from '../../services/sharing/keyword';
import { useCommitAndClose } from './useCommitAndClose';

export function KeywordEditorScreen() {
  const { t } = useTranslation();
  const storedKeyword = useStoredData(data => data.settings.keyword);
  const [input, setInput] = useState(storedKeyword);
  const [error, setError] = useState<KeywordError | null>(null);
  const commitAndClose = useCommitAndClose(input !== storedKeyword);

  function changeInput(text: string): void {
    setInput(text);
    setError(null);
  }

  async function saveKeyword(): Promise<void> {
    const keyword = normalizeKeyword(input);
    const keywordError = findKeywordError(keyword);
    setError(keywordError);
    if (keywordError === null) {
      await commitAndClose(updateSettings({ keyword }));
    }
  }

  return (
    <Screen
      title={t('location.keyword.title')}
      barAction={
        <BigButton label={t('common.save')} icon="check" variant="primary" onPress={saveKeyword} />
      }
    >
      <TextField
        label={t('location.keyword.label')}
        hint={t('location.keyword.hint')}
        value={input}
        error={error && t(`location.keyword.errors.${error}`, { limit: MAX_KEYWORD_LENGTH })}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={changeInput}
        onSubmitEditing={saveKeyword}
      />
      <Paragraph>{t('location.keyword.reminder')}</Paragraph>
    </Screen>
  );
}
