import { SAMPLE_PIN } from '../../../dev/presets/samplePin';
import { expect, test } from '../../support/browserTest';

test('Acceptance 11: PIN', async ({ page, phone }) => {
  await phone.start();
  await phone.tapButtons('Medical ID', 'Edit');
  await expect(page.getByRole('heading', { name: 'Enter the PIN' })).toBeVisible();
  await expect(page.getByText('except by clearing the app’s data')).toBeVisible();

  for (const triesLeft of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await phone.enterPin('0000');
    await expect(page.getByText(`Wrong PIN. ${triesLeft} left.`)).toBeVisible();
  }
  await phone.enterPin('0000');
  await expect(page.getByText(/Try again in (60|5\d) seconds/)).toBeVisible();

  await phone.advanceTime(45_000);
  await expect(page.getByRole('button', { name: 'OK' })).toBeHidden();

  await phone.advanceTime(15_000);
  await phone.enterPin(SAMPLE_PIN);
  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
});
