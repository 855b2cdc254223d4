import { expect, test } from '../../support/browserTest';
import { holdSosButton } from '../../support/sosButton';

test('Acceptance 7: SOS without a fix', async ({ page, phone }) => {
  await phone.start({ state: { locationOn: false } });

  await holdSosButton(page, phone);

  await expect
    .poll(() => phone.getTexts())
    .toMatchObject(Array(3).fill({ body: expect.stringContaining('location unavailable') }));
  await expect
    .poll(async () => (await phone.getStoredData()).locationSends)
    .toMatchObject(Array(3).fill({ reason: 'sos', outcome: 'no_fix' }));
});
