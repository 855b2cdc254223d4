export const LANGUAGES = ['en', 'es', 'de', 'fr', 'pt', 'it'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's own name for itself, which is never translated. */
export const LANGUAGE_ENDONYMS: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
  pt: 'Português',
  it: 'Italiano',
};
