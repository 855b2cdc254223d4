import { ANNA } from '../../../dev/presets/people';
import { MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { expect, test } from '../../support/browserTest';

test('Acceptance 9: Request throttle', async ({ phone }) => {
  await phone.start();

  await phone.receiveText(ANNA.phone, 'WHERE');
  await phone.advanceTime(20 * SECOND_MS);
  await phone.kill();
  await phone.receiveText(ANNA.phone, 'WHERE');
  await phone.advanceTime(5 * MINUTE_MS);

  expect(await phone.getTexts()).toMatchObject([{ to: ANNA.phone, outcome: 'sent' }]);
});
