import { GALLERY_PICTURES } from '../../../dev/artwork/pictures';
import { PHOTO_SIZE_PX } from '../../../src/constants/limits';
import { expect, test } from '../../support/browserTest';

test('Acceptance 2: Add contact', async ({ page, phone }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  await phone.start({ preset: 'fresh', data: { settings: { firstRunDone: true } } });

  await phone.tap(getButton('Tap to add a person, tile 1'));
  await page.getByRole('textbox', { name: 'Name' }).fill('Anna');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('(202) 555-0143');
  await phone.tap(getButton('Gallery'));
  await phone.answerPrompt('gallery', GALLERY_PICTURES.landscape);
  await phone.tap(getButton('Done'));
  await phone.tap(getButton('Save'));

  const tilePhoto = getButton('Anna').locator('img').last();
  await expect(tilePhoto).toHaveJSProperty('naturalWidth', PHOTO_SIZE_PX);
  await expect(tilePhoto).toHaveJSProperty('naturalHeight', PHOTO_SIZE_PX);
  expect((await phone.getStoredData()).contacts).toMatchObject([
    { name: 'Anna', phone: '+12025550143', email: null, tilePosition: 0 },
  ]);

  await phone.tap(getButton('Anna'));
  await expect(getButton('Call')).toBeVisible();
  await expect(getButton('Message')).toBeVisible();
  await expect(getButton('Email')).toHaveCount(0);
});
