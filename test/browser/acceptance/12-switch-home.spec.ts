import { expect, test } from '../../support/browserTest';

test('Acceptance 12: Switch Home', async ({ page, phone }) => {
  await phone.start();
  const standardHome = page.getByRole('dialog', { name: 'Standard home' });

  await phone.tapButtons('Switch Home');
  await expect(page.getByRole('heading', { name: 'Switch to standard home?' })).toBeVisible();
  await phone.tapButtons('Yes');
  await expect(standardHome).toBeVisible();

  await phone.tap(standardHome.getByRole('button', { name: 'Back to Porchlight' }));
  await expect(standardHome).toBeHidden();
  await expect(page.getByRole('button', { name: 'Switch Home' })).toBeVisible();
});
