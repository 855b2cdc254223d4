import { createApp } from '../../../dev/presets/apps';
import { NO_PIN_SETTINGS } from '../../../dev/presets/samplePin';
import { expect, test } from '../../support/browserTest';

const LABELS = ['Zoom', 'Öffi', 'andOTP', 'Ça va', 'Open Camera', 'Clock'];

test('Acceptance 3: App Picker order', async ({ page, phone }) => {
  await phone.start({
    data: { appSlots: [], settings: NO_PIN_SETTINGS },
    state: { apps: LABELS.map(createApp) },
  });

  await phone.tapButtons('Tap to add an app, Home slot 3');
  const rows = page.getByRole('button', { name: new RegExp(`^(${LABELS.join('|')})$`) });
  await expect(rows).toHaveText(['andOTP', 'Ça va', 'Clock', 'Öffi', 'Open Camera', 'Zoom']);

  await phone.tapButtons('Öffi');
  await expect(page.getByRole('button', { name: 'Switch Home' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Öffi' })).toBeVisible();
  const { appSlots } = await phone.getStoredData();
  expect(appSlots).toMatchObject([{ area: 'home', index: 2, label: 'Öffi' }]);
});
