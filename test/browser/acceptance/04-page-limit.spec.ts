import { createAppSlots } from '../../../dev/presets/apps';
import { generateApps } from '../../../dev/presets/large';
import { NO_PIN_SETTINGS } from '../../../dev/presets/samplePin';
import { expect, test } from '../../support/browserTest';

test('Acceptance 4: Page limit', async ({ page, phone }) => {
  const apps = generateApps(61);
  const appSlots = createAppSlots('page', apps.slice(0, 60));
  await phone.start({ data: { appSlots, settings: NO_PIN_SETTINGS }, state: { apps } });

  await phone.tapButtons('More Apps', 'Edit', 'Add');

  await expect(
    page.getByRole('heading', { name: 'Page full — remove an app first' }),
  ).toBeVisible();
  expect((await phone.getStoredData()).appSlots).toEqual(appSlots);
});
