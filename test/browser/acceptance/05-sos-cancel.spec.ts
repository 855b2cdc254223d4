import { expect, test } from '../../support/browserTest';
import { getNewestEventState, getSosButton } from '../../support/sosButton';

test('Acceptance 5: SOS cancel', async ({ page, phone }) => {
  await phone.start();

  await getSosButton(page).click({ delay: 1000 });

  await expect.poll(() => getNewestEventState(phone)).toBe('cancelled');
  await expect(page.getByRole('button', { name: 'Medical ID' })).toBeVisible();
  await phone.advanceTime(60_000);
  expect(await phone.log()).toEqual([]);
});
