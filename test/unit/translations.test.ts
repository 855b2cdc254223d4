import { LANGUAGES, type Language } from '../../src/constants/languages';
import { createI18n } from '../../src/i18n/createI18n';

const PLACEHOLDER = /{{.*?}}/g;
const TRANSLATED_LANGUAGES = LANGUAGES.filter(language => language !== 'en');

function listEntries(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

function loadTexts(language: Language): Record<string, string> {
  const translation = createI18n(language).getResourceBundle(language, 'translation');
  return Object.fromEntries(listEntries(translation));
}

function listPlaceholders(texts: Record<string, string>): string[] {
  return Object.entries(texts)
    .flatMap(([key, text]) => (text.match(PLACEHOLDER) ?? []).map(name => `${key} ${name}`))
    .sort();
}

function countWords(text: string): number {
  return text.replace(PLACEHOLDER, '').match(/[a-z]+/gi)?.length ?? 0;
}

const englishTexts = loadTexts('en');

describe.each(TRANSLATED_LANGUAGES)('translation %s', language => {
  const texts = loadTexts(language);
  const keys = Object.keys(texts);

  test('has exactly the English keys', () => {
    expect(new Set(keys)).toEqual(new Set(Object.keys(englishTexts)));
  });

  test('has exactly the English placeholders in each text', () => {
    expect(listPlaceholders(texts)).toEqual(listPlaceholders(englishTexts));
  });

  test('has no empty text', () => {
    expect(keys.filter(key => texts[key].trim() === '')).toEqual([]);
  });

  test('copies no English text of two or more words', () => {
    const copiedKeys = keys.filter(key => texts[key] === englishTexts[key]);

    expect(copiedKeys.filter(key => countWords(texts[key]) >= 2)).toEqual([]);
  });
});

describe.each(LANGUAGES)('references to labels in %s', language => {
  const texts = loadTexts(language);

  // Voice Access finds a control by its visible label, and an instruction names the control.
  test.each([
    ['home.addContact', 'common.tapToAdd'],
    ['apps.addTile.home', 'common.tapToAdd'],
    ['apps.addTile.page', 'common.tapToAdd'],
    ['apps.removedTile', 'apps.removed'],
    ['contacts.photo.flipLabel', 'contacts.photo.flip'],
    ['location.send.failures.no_signal', 'common.retry'],
    ['permissions.introduction', 'permissions.openSettings'],
    ['safety.fixLabel', 'safety.fix'],
    ['sos.crash.message', 'sos.crash.restart'],
    ['sos.hold.countdownHint', 'common.cancel'],
    ['sos.speech.emergencyHint', 'sos.status.callEmergency'],
    ['sos.speech.stopHint', 'sos.status.stopCalls'],
    ['sos.status.callNext.full', 'sos.status.callNext.short'],
    ['sos.status.callNow.full', 'sos.status.callNow.short'],
    ['sos.status.retryLabel', 'common.retry'],
  ])('%s contains %s', (key, labelKey) => {
    expect(texts[key]).toContain(texts[labelKey]);
  });
});

describe('createI18n', () => {
  test('loads only the requested language', () => {
    expect(Object.keys(createI18n('de').store.data)).toEqual(['de']);
  });

  test('changes the language synchronously', () => {
    const i18n = createI18n('de');

    i18n.changeLanguage('fr');

    expect(i18n.t('common.back')).toBe('Retour');
  });

  test('selects plural forms without Intl.PluralRules, which Hermes lacks', () => {
    const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });
    const { t } = createI18n('de');

    const labels = [0, 1, 2].map(count => t('sos.settings.seconds', { count }));
    pluralRules.mockRestore();

    expect(labels).toEqual(['0 Sekunden', '1 Sekunde', '2 Sekunden']);
  });
});
