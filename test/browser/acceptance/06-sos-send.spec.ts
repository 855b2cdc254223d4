import { ANNA, DAVID } from '../../../dev/presets/people';
import { createSamplePreset } from '../../../dev/presets/sample';
import { expect, test } from '../../support/browserTest';
import { SAMPLE_MAP_LINK } from '../../support/sharingFixtures';
import { holdSosButton } from '../../support/sosButton';

test('Acceptance 6: SOS send', async ({ page, phone }) => {
  await phone.start({
    data: { sosRecipients: createSamplePreset().data.sosRecipients.slice(0, 2) },
  });

  await holdSosButton(page, phone);

  await expect
    .poll(() => phone.log())
    .toMatchObject([
      {
        kind: 'text',
        to: ANNA.phone,
        body: expect.stringContaining(SAMPLE_MAP_LINK),
        outcome: 'sent',
      },
      {
        kind: 'text',
        to: DAVID.phone,
        body: expect.stringContaining(SAMPLE_MAP_LINK),
        outcome: 'sent',
      },
      { kind: 'call', to: ANNA.phone },
    ]);
});
