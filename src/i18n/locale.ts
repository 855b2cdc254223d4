import { LANGUAGES, type Language } from '../constants/languages';

function findLanguage(locale: string): Language | undefined {
  const [languageSubtag] = locale.split('-');
  return LANGUAGES.find(language => language === languageSubtag);
}

export function resolveLanguage(languageSetting: Language | null, phoneLocale: string): Language {
  return languageSetting ?? findLanguage(phoneLocale) ?? 'en';
}

/** Returns the BCP 47 tag for dates and speech: `phoneLocale`, if it is in the app's language. */
export function resolveLocale(languageSetting: Language | null, phoneLocale: string): string {
  const language = resolveLanguage(languageSetting, phoneLocale);
  return language === findLanguage(phoneLocale) ? phoneLocale : language;
}
