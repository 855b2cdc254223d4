import { useTranslation } from 'react-i18next';
import { ChoiceGroup, type Choice } from '../../components/ChoiceGroup';
import { Screen } from '../../components/Screen';
import { LANGUAGE_ENDONYMS, LANGUAGES, type Language } from '../../constants/languages';
import { useSetting } from './useSetting';

export function LanguageSettingsScreen() {
  const { t } = useTranslation();
  const [language, saveLanguage] = useSetting('language');
  const choices: Choice<Language | null>[] = [
    { value: null, label: t('settings.followPhone') },
    ...LANGUAGES.map(value => ({ value, label: LANGUAGE_ENDONYMS[value] })),
  ];
  return (
    <Screen title={t('settings.language.title')}>
      <ChoiceGroup
        label={t('settings.language.label')}
        choices={choices}
        value={language}
        onChange={saveLanguage}
      />
    </Screen>
  );
}
