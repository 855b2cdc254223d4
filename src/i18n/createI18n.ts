import { createInstance, type BackendModule, type i18n } from 'i18next';
import type { Language } from '../constants/languages';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { pt } from './pt';
import type { Translation } from './Translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** With Metro's inline requires, a language's module is evaluated when its loader is called. */
const TRANSLATION_LOADERS: Record<Language, () => Translation> = {
  en: () => en,
  es: () => es,
  de: () => de,
  fr: () => fr,
  pt: () => pt,
  it: () => it,
};

/** Calls back synchronously, so `t` is usable as soon as `init` or `changeLanguage` returns. */
const bundleBackend: BackendModule = {
  type: 'backend',
  init() {},
  read(language: Language, _namespace, callback) {
    callback(null, TRANSLATION_LOADERS[language]());
  },
};

export function createI18n(language: Language): i18n {
  const instance = createInstance().use(bundleBackend);
  instance.init({
    lng: language,
    // The `Translation` type rules out a missing key.
    fallbackLng: false,
    initAsync: false,
    // Output goes to native text views and SMS bodies, never to HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
