import { NO_PIN_SETTINGS } from '../../dev/presets/samplePin';
import { expect, test } from '../support/browserTest';
import { FORTY_MEDICATIONS, MULTILINGUAL_RECORD } from '../support/medicalSamples';

test('40 medications, 1,000 characters of notes and a multilingual name are shown whole', async ({
  page,
  phone,
}) => {
  await phone.start({
    data: { medicalRecord: MULTILINGUAL_RECORD, medications: FORTY_MEDICATIONS },
  });
  await phone.tapButtons('Medical ID');

  const texts = [
    ...Object.values(MULTILINGUAL_RECORD),
    ...FORTY_MEDICATIONS.flatMap(({ name, dose, frequency }) => [`${name} ${dose}`, frequency]),
  ];
  for (const text of texts) {
    const overflowWidth = await page
      .getByText(text, { exact: true })
      .evaluate(element => element.scrollWidth - element.clientWidth);
    expect(overflowWidth, text).toBe(0);
  }
});

test('the first allergy is in view on a small phone with the largest text', async ({
  page,
  phone,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.start({ data: { settings: { textScale: 'extraLarge' } }, state: { fontScale: 2 } });
  await phone.tapButtons('Medical ID');
  await expect(page.getByText('Penicillin')).toBeInViewport({ ratio: 1 });
});

test('each of three medications takes one tap, with Enter between its fields', async ({
  page,
  phone,
}) => {
  const medications = [
    { name: 'Warfarin', dose: '3 mg', frequency: 'Every evening' },
    { name: 'Donepezil', dose: '5 mg', frequency: 'At bedtime' },
    { name: 'Bisoprolol', dose: '2.5 mg', frequency: 'Every morning' },
  ];
  await phone.start({
    data: { settings: NO_PIN_SETTINGS, medications: [] },
    state: { hasOnScreenKeyboard: true },
  });
  await phone.tapButtons('Medical ID', 'Edit');

  for (const [index, { name, dose, frequency }] of medications.entries()) {
    await phone.tap(page.getByRole('textbox', { name: `Medication ${index + 1}`, exact: true }));
    await page.keyboard.type(`${name}\n${dose}\n${frequency}`);
  }
  await phone.tapButtons('Save');

  await expect(page.getByRole('heading', { name: 'Medications (3)' })).toBeVisible();
  expect((await phone.getStoredData()).medications).toMatchObject(medications);
});
