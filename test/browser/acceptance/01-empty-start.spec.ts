import { expect, test } from '../../support/browserTest';

test('Acceptance 1: Empty start', async ({ page, phone }) => {
  await phone.start({ preset: 'fresh' });
  const heading = page.getByRole('heading').first();
  const skipButton = page.getByRole('button', { name: 'Not now' });
  const medicalIdButton = page.getByRole('button', { name: 'Medical ID', exact: true });
  while (await skipButton.isVisible()) {
    const name = await heading.innerText();
    await phone.tap(skipButton);
    await expect(page.getByRole('heading', { name })).toBeHidden();
    await expect(skipButton.or(medicalIdButton)).toBeVisible();
  }

  await expect(page.getByRole('button', { name: 'Tap to add a person' })).toHaveCount(9);
  await expect(page.getByRole('button', { name: 'Tap to add an app' })).toHaveCount(5);

  await phone.tap(medicalIdButton);
  await expect(page.getByTestId('app-window').getByText('No details entered')).toBeVisible();
});
