import type { Page } from '@playwright/test';
import { ANNA, DAVID, PRIYA } from '../../dev/presets/people';
import { NO_PIN_SETTINGS } from '../../dev/presets/samplePin';
import { expect, test } from '../support/browserTest';

/** Activates each button as TalkBack and switch access do: with a click and no touch. */
async function activateButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await page.getByRole('button', { name, exact: true, disabled: false }).press('Enter');
  }
}

test.beforeEach(({ phone }) =>
  phone.start({ data: { settings: NO_PIN_SETTINGS }, state: { isScreenReaderEnabled: true } }),
);

test.describe('by accessibility actions alone', () => {
  const mapLink = expect.stringContaining('https://www.google.com/maps/');
  const dailyJobs = [
    { job: 'call', buttons: ['Anna', 'Call'], log: [{ kind: 'call', to: ANNA.phone }] },
    { job: 'message', buttons: ['Anna', 'Message'], log: [{ kind: 'composer', to: ANNA.phone }] },
    { job: 'email', buttons: ['Anna', 'Email'], log: [{ kind: 'composer', to: ANNA.email }] },
    { job: 'open a dock app', buttons: ['Radio'], log: [{ kind: 'launch' }] },
    { job: 'open another app', buttons: ['More Apps', 'Bank'], log: [{ kind: 'launch' }] },
    {
      job: 'send the location',
      buttons: ['Send My Location', 'David', 'Send'],
      log: [{ kind: 'text', to: DAVID.phone, body: mapLink }],
    },
    {
      job: 'send an SOS',
      buttons: [/^SOS/],
      log: [
        ...[ANNA, DAVID, PRIYA].map(({ phone }) => ({ kind: 'text', to: phone, body: mapLink })),
        { kind: 'call', to: ANNA.phone },
      ],
    },
  ];

  for (const { job, buttons, log } of dailyJobs) {
    test(job, async ({ page, phone }) => {
      await activateButtons(page, ...buttons);
      await expect.poll(() => phone.log()).toMatchObject(log);
    });
  }

  test('read Medical ID', async ({ page }) => {
    await activateButtons(page, 'Medical ID');
    await expect(page.getByText('Penicillin')).toBeVisible();
  });

  test('switch home', async ({ page, phone }) => {
    await activateButtons(page, 'Switch Home', 'Yes');
    await expect.poll(() => phone.isAppInForeground()).toBe(false);
  });
});

test.describe('accessibility focus', () => {
  test("moves to a new screen's heading", async ({ page }) => {
    await activateButtons(page, 'More Apps');
    await expect(page.getByRole('heading', { name: 'More Apps' })).toBeFocused();
  });

  test('moves into a sheet and back', async ({ page }) => {
    await activateButtons(page, 'More Apps', 'Edit', 'Radio, Home slot 4');
    await expect(page.getByRole('heading', { name: 'Radio' })).toBeFocused();
    await activateButtons(page, 'Cancel');
    await expect(page.getByRole('button', { name: 'Radio, Home slot 4' })).toBeFocused();
  });

  test('moves into a dialog and back', async ({ page }) => {
    await activateButtons(page, 'Settings', /^People/, /^Anna/, 'Delete this person');
    await expect(page.getByRole('heading', { name: 'Delete Anna?' })).toBeFocused();
    await expect(page.getByRole('button', { disabled: false })).toHaveText(['Delete', 'Cancel']);
    await activateButtons(page, 'Cancel');
    await expect(page.getByRole('button', { name: 'Delete this person' })).toBeFocused();
  });
});
