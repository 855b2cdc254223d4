import type { Locator } from '@playwright/test';
import { ANNA, DAVID, PRIYA } from '../../dev/presets/people';
import { expect, test } from '../support/browserTest';

/** Excludes typing and scrolling. Raise it only for a step that a helper gains from. */
const MAX_TAP_COUNT = 68;

const APP_LABELS = ['Bank', 'Books', 'Bus', 'Calendar', 'Camera'];

const MEDICATIONS = [
  { name: 'Warfarin', dose: '3 mg', frequency: 'Every evening' },
  { name: 'Donepezil', dose: '5 mg', frequency: 'At bedtime' },
  { name: 'Bisoprolol', dose: '2.5 mg', frequency: 'Every morning' },
];

test('a helper sets up a fresh phone without typing a number', async ({ page, phone }) => {
  test.slow();
  let tapCount = 0;

  async function tap(target: Locator): Promise<void> {
    tapCount += 1;
    await phone.tap(target);
  }

  async function tapButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await tap(page.getByTestId('app-window').getByRole('button', { name, exact: true }));
    }
  }

  async function tapSystemButton(name: string): Promise<void> {
    await tap(page.getByRole('dialog').getByRole('button', { name, exact: true }));
  }

  await phone.start({ preset: 'fresh' });

  await test.step('first run, with the first SOS person', async () => {
    await tapButtons('Yes');
    for (let permissionIndex = 0; permissionIndex < 4; permissionIndex += 1) {
      await tapButtons('Allow');
      await tapSystemButton('Allow');
    }
    await tapButtons('Add a person', 'Pick from contacts', /^Anna/, 'Save', 'Add the shortcut');
    await tapSystemButton('Add');
    await tapButtons('Set as home screen');
    await tapSystemButton('Set as default');
  });

  await test.step('two more people', async () => {
    for (const [index, { name }] of [DAVID, PRIYA].entries()) {
      await tapButtons(
        `Tap to add a person, tile ${index + 2}`,
        'Pick from contacts',
        new RegExp(`^${name}`),
      );
      await tap(page.getByRole('switch', { name: 'Alert in an SOS' }));
      await tapButtons('Save');
    }
  });

  await test.step('five apps', async () => {
    for (const [index, label] of APP_LABELS.entries()) {
      await tapButtons(`Tap to add an app, Home slot ${index + 1}`, label);
    }
  });

  await test.step('three medications', async () => {
    await tapButtons('Settings', /^Edit Medical ID/);
    for (const [index, { name, dose, frequency }] of MEDICATIONS.entries()) {
      await tap(page.getByRole('textbox', { name: `Medication ${index + 1}`, exact: true }));
      await page.keyboard.type(`${name}\n${dose}\n${frequency}`);
    }
    await tapButtons('Save');
  });

  await test.step('one trusted person', async () => {
    await tapButtons(/^Location sharing/, /^Trusted people/, 'Add', /^Anna/);
    for (let accessIndex = 0; accessIndex < 3; accessIndex += 1) {
      await tapButtons('Continue');
      await tapSystemButton('Allow');
    }
    await expect(page.getByText('Not tested yet')).toBeVisible();
    await tapButtons('Back', 'Back');
  });

  await test.step('the PIN', async () => {
    await tapButtons(/^Setup PIN/, 'Set a PIN', ...'2580', 'OK', ...'2580', 'OK');
    await expect(page.getByText('The PIN is set')).toBeVisible();
    await tapButtons('OK');
  });

  const people = [ANNA, DAVID, PRIYA].map(person => ({ phone: person.phone }));
  expect(await phone.getStoredData()).toMatchObject({
    contacts: people.map(person => ({ ...person, photoUri: expect.any(String) })),
    sosRecipients: people,
    appSlots: APP_LABELS.map(label => ({ label })),
    medications: MEDICATIONS,
    trustedRequesters: [{ phone: ANNA.phone, enabled: true }],
    settings: { pinHash: expect.any(String) },
  });
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
