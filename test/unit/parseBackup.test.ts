import { parseBackup } from '../../src/services/backup/parseBackup';
import { BACKUP_FIXTURE_TEXT as TEXT } from '../support/backupFixture';

const BACKUP = JSON.parse(TEXT);

/** Returns the fixture with the value at the slash-separated `path` replaced. */
function editFixture(path: string, value: unknown): string {
  const backup = JSON.parse(TEXT);
  const keys = path.split('/');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], backup);
  parent[keys.at(-1)] = value;
  return JSON.stringify(backup);
}

test.each([
  ['no change', TEXT],
  ['CRLF line ends', TEXT.replaceAll('\n', '\r\n')],
  ['CR line ends', TEXT.replaceAll('\n', '\r')],
  ['a byte-order mark', `\ufeff${TEXT}`],
  ['tab indentation and unescaped letters', JSON.stringify(BACKUP, null, '\t')],
  ['a space in its time', editFixture('createdAt', '2027-01-07 19:25:00Z')],
  ['an offset in its time', editFixture('createdAt', '2027-01-08T00:55:00+05:30')],
  ['an offset without a colon', editFixture('createdAt', '2027-01-07T14:25:00-0500')],
  ['no indentation', JSON.stringify(BACKUP)],
  ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(BACKUP).reverse()))],
])('a file saved with %s gives the same backup', (_description, text) => {
  expect(parseBackup(text)).toEqual({ isValid: true, backup: BACKUP });
});

test('a file that ends at any offset after its format name is truncated', () => {
  const codes = new Set();
  for (let length = TEXT.indexOf('"version"'); length < TEXT.trimEnd().length; length += 1) {
    codes.add(parseBackup(TEXT.slice(0, length)).problem?.code);
  }
  expect([...codes]).toEqual(['truncated']);
});

test.each([
  ['an empty file', '\ufeff\n', 'empty'],
  ['plain text', 'Milk, eggs', 'not_backup'],
  ['a JPEG', Buffer.from(BACKUP.photos['anna.jpg'], 'base64').toString(), 'not_backup'],
  ['the JSON of another app', '{"version":7,"contacts":[]}', 'not_backup'],
  ['JSON null', 'null', 'not_backup'],
  ['a later format', '{"format":"porchlight-backup","version":2}', 'newer_version'],
  ['a deleted comma', TEXT.replace('"Penicillin",', '"Penicillin"'), 'invalid_syntax'],
  [
    'an accent saved in Latin-1',
    Buffer.from(TEXT.replace('Edith', 'Édith'), 'latin1').toString(),
    'invalid_encoding',
  ],
])('%s is refused', (_description, text, code) => {
  expect(parseBackup(text)).toEqual({ isValid: false, problem: { code } });
});

test.each([
  ['invalid_value', 'version', '1'],
  ['invalid_value', 'createdAt', '07/01/2027'],
  ['invalid_value', 'createdAt', '2027-01-07T19:25:00+99:99'],
  ['invalid_value', 'setup/contacts/1/phone', '555-0110'],
  ['invalid_value', 'setup/contacts/0/photoUri', '../anna.jpg'],
  ['invalid_value', 'setup/medicalRecord/dateOfBirth', '1938-02-30'],
  ['invalid_value', 'setup/medicalRecord/dateOfBirth', '2038-03-12'],
  ['invalid_value', 'setup/medicalRecord/allergies/1', ' '],
  ['invalid_value', 'setup/medicalRecord/updatedAt', 8e15],
  ['invalid_value', 'setup/medicalRecord/updatedAt', 1793631600],
  ['invalid_value', 'setup/settings/keyword', ' '],
  ['missing_field', 'setup/medicalRecord/allergies', undefined],
  ['invalid_value', 'photos', { ...Array(1002).fill('') }],
  ['missing_field', 'setup/medications', undefined],
  ['unknown_field', 'setup/settings/pinHash', null],
  ['unknown_field', 'setup/medications/0/comment', 'With food'],
  ['too_many_records', 'setup/medications', Array(101).fill({})],
  ['duplicate_record', 'setup/medications/1', BACKUP.setup.medications[0]],
  ['missing_photo', 'photos/edith.jpg', undefined],
  ['invalid_photo', 'photos/anna.jpg', BACKUP.photos['anna.jpg'].slice(0, 100)],
])('reports %s at the edited value %s', (code, path, value) => {
  const { problem } = parseBackup(editFixture(path, value));
  expect([problem.code, problem.path.join('/')]).toEqual([code, path]);
});

test.each([
  ['duplicate_record', 'setup/contacts/1', 'tilePosition', 0],
  ['missing_contact', 'setup/sosRecipients/0', 'contactId', 'nobody'],
  ['missing_contact', 'setup/trustedRequesters/1', 'contactId', 'nobody'],
  ['missing_contact', 'setup/autoShares/0', 'contactIds', ['anna', 'nobody']],
  ['missing_contact', 'setup/lowBatteryAlert', 'contactIds', ['nobody']],
  ['phone_mismatch', 'setup/trustedRequesters/0', 'phone', '+12025550199'],
])('reports %s at the record %s for an edited %s', (code, path, fieldName, value) => {
  const { problem } = parseBackup(editFixture(`${path}/${fieldName}`, value));
  expect([problem.code, problem.path.join('/')]).toEqual([code, path]);
});
