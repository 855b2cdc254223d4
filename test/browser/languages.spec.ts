import { NO_PIN_SETTINGS } from '../../dev/presets/samplePin';
import { LANGUAGES } from '../../src/constants/languages';
import { expect, test } from '../support/browserTest';

const HOME_CONTROL_COUNT = 20;

const HOME_CONTENTS = { full: {}, empty: { contacts: [], appSlots: [] } };

test('the screens follow the locale of the phone', async ({ page, phone }) => {
  await phone.start({ state: { locale: 'es-MX' } });
  await expect(page.getByRole('button', { name: 'Ficha médica' })).toBeVisible();

  await phone.set({ locale: 'it-IT' });

  await expect(page.getByRole('button', { name: 'Dati medici' })).toBeVisible();
});

test('the choice in Settings overrides the locale of the phone', async ({ page, phone }) => {
  await phone.start({ data: { settings: NO_PIN_SETTINGS }, state: { locale: 'fr-FR' } });
  await phone.tap(page.getByRole('button', { name: 'Réglages' }));
  await phone.tap(page.getByRole('button', { name: 'Langue' }));

  await phone.tap(page.getByRole('radio', { name: 'Deutsch' }));

  await expect(page.getByRole('heading', { name: 'Sprache' })).toBeVisible();
});

test.describe('on a 360 x 640 phone', () => {
  // The system bars take 72 dp, and replace 12 dp of the bare screen's margins.
  test.use({ viewport: { width: 360, height: 640 - 72 + 12 } });

  for (const language of LANGUAGES) {
    for (const [contentName, data] of Object.entries(HOME_CONTENTS)) {
      test(`the ${contentName} Home does not scroll in ${language}`, async ({ page, phone }) => {
        await phone.start({ data: { ...data, settings: { language } } });

        const buttons = page.getByRole('button');
        await expect(buttons).toHaveCount(HOME_CONTROL_COUNT);
        for (const button of await buttons.all()) {
          await expect(button).toBeInViewport({ ratio: 0.99 });
        }
      });
    }
  }
});
