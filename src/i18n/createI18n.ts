import { createInstance, type i18n } from 'i18next';
import type { Language } from '../constants/languages';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // Output goes to native text views and SMS bodies, never to HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
