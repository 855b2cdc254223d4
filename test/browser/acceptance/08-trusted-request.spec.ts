import { ANNA, DAVID } from '../../../dev/presets/people';
import { MINUTE_MS } from '../../../src/constants/time';
import { expect, test } from '../../support/browserTest';
import { SAMPLE_MAP_LINK } from '../../support/sharingFixtures';

test('Acceptance 8: Trusted request', async ({ phone }) => {
  await phone.start();
  await phone.kill();

  await phone.receiveText(ANNA.phone, 'where');
  await phone.receiveText(DAVID.phone, 'where');
  await phone.advanceTime(MINUTE_MS);

  expect(await phone.hasActivity()).toBe(false);
  expect(await phone.getTexts()).toMatchObject([
    { to: ANNA.phone, body: expect.stringContaining(SAMPLE_MAP_LINK), outcome: 'sent' },
  ]);
});
