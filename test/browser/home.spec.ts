import { expect, test } from '../support/browserTest';
import { formatConfiguration, FULL_CONFIGURATIONS } from './layout/configurations';
import { CONTACTS_WITH_LONG_NAME, LONG_NAME } from './scenes/home';

test('SOS and Medical ID are in view in every configuration', async ({ page, phone }) => {
  await phone.start({ data: { contacts: CONTACTS_WITH_LONG_NAME }, state: { isRingerOff: true } });
  for (const configuration of FULL_CONFIGURATIONS) {
    const { viewport, fontScale, ...settings } = configuration;
    await page.setViewportSize(viewport);
    await phone.set({ fontScale });
    await phone.setAppSettings(settings);
    for (const index of [-2, -1]) {
      await expect(
        page.getByRole('button').nth(index),
        formatConfiguration(configuration),
      ).toBeInViewport({ ratio: 0.99 });
    }
    await expect(page.getByRole('button').nth(-2)).toContainText('SOS');
  }
});

test('a name that its tile truncates is whole on the next screen', async ({ page, phone }) => {
  await phone.start({ data: { contacts: CONTACTS_WITH_LONG_NAME } });
  await phone.tapButtons(LONG_NAME);
  await expect(page.getByRole('heading', { name: LONG_NAME })).toBeInViewport({ ratio: 0.99 });
});

test('Down reaches the last control at the largest text', async ({ page, phone }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.start({ data: { settings: { textScale: 'extraLarge' } }, state: { fontScale: 2 } });
  const settingsButton = page.getByRole('button', { name: 'Settings' });
  await expect(settingsButton).not.toBeInViewport();
  await expect(async () => {
    await page.getByRole('button', { name: 'Down' }).dispatchEvent('click');
    await expect(settingsButton).toBeInViewport({ ratio: 0.99, timeout: 500 });
  }).toPass({ intervals: [0] });
});

test('two faces grow when empty tiles are hidden', async ({ page, phone }) => {
  await phone.start({ data: { contacts: CONTACTS_WITH_LONG_NAME.slice(0, 2), appSlots: [] } });
  const tile = page.getByRole('button', { name: 'David' });
  const initialBox = await tile.boundingBox();
  await phone.setAppSettings({ hidesEmptyTiles: true });
  await expect(page.getByText('Tap to add')).toHaveCount(0);
  expect((await tile.boundingBox()).height).toBeGreaterThan(initialBox.height * 1.5);
});
