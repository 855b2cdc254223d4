import { NO_PIN_SETTINGS } from '../../dev/presets/samplePin';
import { selectSetup } from '../../src/services/backup/setupSelection';
import { BACKUP_FIXTURE_TEXT } from '../support/backupFixture';
import { expect, test, type BrowserPhone } from '../support/browserTest';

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

test.beforeEach(async ({ page, phone }) => {
  await phone.start({ data: { settings: NO_PIN_SETTINGS } });
  await phone.tap(page.getByRole('button', { name: 'Settings', exact: true }));
});

test('after the data is cleared, first run restores everything from a backup', async ({
  page,
  phone,
}) => {
  const expectedSetup = await readSetup(phone);
  await phone.tap(page.getByRole('button', { name: 'Save a backup' }));
  await phone.answerPrompt('saveDocument', true);
  await phone.tap(page.getByRole('button', { name: 'Save the file' }));
  await expect(page.getByRole('alertdialog', { name: 'The backup is saved' })).toBeVisible();
  const [text] = Object.values((await phone.getState()).documents);

  await phone.clearAppData();
  await phone.openApp();
  await phone.tap(page.getByRole('button', { name: 'Restore' }));
  await phone.answerPrompt('openDocument', text);
  await phone.tap(page.getByRole('button', { name: 'Choose the file' }));
  await phone.tap(page.getByRole('button', { name: 'Restore', exact: true }));

  await expect(page.getByRole('alertdialog', { name: 'The backup is restored' })).toBeVisible();
  expect(await readSetup(phone)).toEqual(expectedSetup);
});

test('a cut-off file is refused with its cause, and changes nothing', async ({ page, phone }) => {
  const expectedSetup = await readSetup(phone);
  await phone.tap(page.getByRole('button', { name: 'Restore a backup' }));
  await phone.answerPrompt('openDocument', BACKUP_FIXTURE_TEXT.slice(0, 3000));
  await phone.tap(page.getByRole('button', { name: 'Choose the file' }));

  await expect(page.getByRole('alertdialog')).toContainText('This backup is cut off');
  expect(await readSetup(phone)).toEqual(expectedSetup);
});

test('a set-up is replaced only after the preview and a confirmation', async ({ page, phone }) => {
  const originalSetup = await readSetup(phone);
  await phone.tap(page.getByRole('button', { name: 'Restore a backup' }));
  await phone.answerPrompt('openDocument', BACKUP_FIXTURE_TEXT);
  await phone.tap(page.getByRole('button', { name: 'Choose the file' }));
  await expect(page.getByText('Rosa Álvarez +1 202 555 0110')).toBeVisible();
  await phone.tap(page.getByRole('button', { name: 'Restore', exact: true }));
  expect(await readSetup(phone)).toEqual(originalSetup);

  await phone.tap(page.getByRole('button', { name: 'Replace' }));
  await phone.tap(page.getByRole('button', { name: 'OK', exact: true }));
  expect((await readSetup(phone)).contacts).toHaveLength(3);
});
