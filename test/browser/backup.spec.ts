import { selectSetup } from '../../src/services/backup/setupSelection';
import { BACKUP_FIXTURE_TEXT } from '../support/backupFixture';
import { expect, test, type BrowserPhone } from '../support/browserTest';
import { NO_PIN_SETUP } from '../support/phoneSetups';

/** A restore renames each photo file, so `photoUri` is replaced by whether the file exists. */
async function readSetup(phone: BrowserPhone) {
  const setup = selectSetup(await phone.getStoredData());
  const { photos } = await phone.getState();
  const contacts = setup.contacts.map(contact => ({
    ...contact,
    photoUri: contact.photoUri in photos,
  }));
  return { ...setup, contacts };
}

test.beforeEach(async ({ phone }) => {
  await phone.start(NO_PIN_SETUP);
  await phone.tapButtons('Settings');
});

test('after the data is cleared, first run restores everything from a backup', async ({
  page,
  phone,
}) => {
  const expectedSetup = await readSetup(phone);
  await phone.tapButtons(/^Save a backup/);
  await phone.answerPrompt('saveDocument', true);
  await phone.tapButtons('Save the file');
  await expect(page.getByRole('alertdialog', { name: 'The backup is saved' })).toBeVisible();
  const [text] = Object.values((await phone.getState()).documents);

  await phone.clearAppData();
  await phone.openApp();
  await phone.tapButtons('Restore a backup');
  await phone.answerPrompt('openDocument', text);
  await phone.tapButtons('Choose the file', 'Restore');

  await expect(page.getByRole('alertdialog', { name: 'The backup is restored' })).toBeVisible();
  expect(await readSetup(phone)).toEqual(expectedSetup);
});

test('a cut-off file is refused with its cause, and changes nothing', async ({ page, phone }) => {
  const expectedSetup = await readSetup(phone);
  await phone.tapButtons(/^Restore a backup/);
  await phone.answerPrompt('openDocument', BACKUP_FIXTURE_TEXT.slice(0, 3000));
  await phone.tapButtons('Choose the file');

  await expect(page.getByRole('alertdialog')).toContainText('This backup is cut off');
  expect(await readSetup(phone)).toEqual(expectedSetup);
});

test('a set-up is replaced only after the preview and a confirmation', async ({ page, phone }) => {
  const originalSetup = await readSetup(phone);
  await phone.tapButtons(/^Restore a backup/);
  await phone.answerPrompt('openDocument', BACKUP_FIXTURE_TEXT);
  await phone.tapButtons('Choose the file');
  await expect(page.getByText('Rosa Álvarez +1 202 555 0110')).toBeVisible();
  await phone.tapButtons('Restore');
  expect(await readSetup(phone)).toEqual(originalSetup);

  await phone.tapButtons('Replace', 'OK');
  expect((await readSetup(phone)).contacts).toHaveLength(3);
});
