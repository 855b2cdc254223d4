import { createDocuments } from '../../src/native/documents';
import NativeDocuments from '../../src/native/specs/NativeDocuments';

jest.mock('../../src/native/specs/NativeDocuments', () => ({
  pickNewDocument: jest.fn(),
  pickExistingDocument: jest.fn(),
  writeText: jest.fn(),
  readText: jest.fn(),
}));

const URI = 'content://documents/1';
const documents = createDocuments();

beforeEach(() => jest.resetAllMocks());

test('writes the text to the picked document', async () => {
  NativeDocuments.pickNewDocument.mockResolvedValue(URI);
  expect(await documents.saveDocument('backup.json', '{}')).toBe('saved');
  expect(NativeDocuments.writeText).toHaveBeenCalledWith(URI, '{}');
});

test('writes nothing when the picker is cancelled', async () => {
  NativeDocuments.pickNewDocument.mockResolvedValue(null);
  expect(await documents.saveDocument('backup.json', '{}')).toBe('cancelled');
  expect(NativeDocuments.writeText).not.toHaveBeenCalled();
});

test('rejects when the write fails', async () => {
  NativeDocuments.pickNewDocument.mockResolvedValue(URI);
  NativeDocuments.writeText.mockRejectedValue(new Error('IOException'));
  await expect(documents.saveDocument('backup.json', '{}')).rejects.toThrow('IOException');
});

test.each([
  ['a cancelled picker', null, null, { status: 'cancelled' }],
  ['an oversized file', URI, null, { status: 'too_large' }],
  ['an empty file', URI, '', { status: 'opened', text: '' }],
])('reports %s', async (_name, uri, text, expected) => {
  NativeDocuments.pickExistingDocument.mockResolvedValue(uri);
  NativeDocuments.readText.mockResolvedValue(text);
  expect(await documents.openDocument(1000)).toEqual(expected);
});
