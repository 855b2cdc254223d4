import { GALLERY_PICTURES } from '../../../dev/artwork/pictures';
import { PHOTO_SIZE_PX } from '../../../src/constants/limits';
import { getButton } from '../../support/browserQueries';
import { expect, test } from '../../support/browserTest';
import { EMPTY_HOME_SETUP } from '../../support/phoneSetups';

test('Acceptance 2: Add contact', async ({ page, phone }) => {
  await phone.start(EMPTY_HOME_SETUP);

  await phone.tapButtons('Tap to add a person, tile 1');
  await page.getByRole('textbox', { name: 'Name' }).fill('Anna');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('(202) 555-0143');
  await phone.tapButtons('Gallery');
  await phone.answerPrompt('gallery', GALLERY_PICTURES.landscape);
  await phone.tapButtons('Done', 'Save');

  const tilePhoto = getButton(page, 'Anna').locator('img').last();
  await expect(tilePhoto).toHaveJSProperty('naturalWidth', PHOTO_SIZE_PX);
  await expect(tilePhoto).toHaveJSProperty('naturalHeight', PHOTO_SIZE_PX);
  expect((await phone.getStoredData()).contacts).toMatchObject([
    { name: 'Anna', phone: '+12025550143', email: null, tilePosition: 0 },
  ]);

  await phone.tapButtons('Anna');
  await expect(getButton(page, 'Call')).toBeVisible();
  await expect(getButton(page, 'Message')).toBeVisible();
  await expect(getButton(page, 'Email')).toHaveCount(0);
});
