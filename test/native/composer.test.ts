import { createComposer } from '../../src/native/composer';
import NativeComposer from '../../src/native/specs/NativeComposer';

jest.mock('../../src/native/specs/NativeComposer', () => ({ openComposer: jest.fn() }));

test('keeps the plus sign of an SMS recipient', () => {
  createComposer().composeSms('+12025550101');
  expect(NativeComposer.openComposer).toHaveBeenLastCalledWith('smsto:+12025550101');
});

test.each([
  ['anna+home@example.com', 'mailto:anna+home@example.com'],
  ['a?bcc=b&c#d%@example.com', 'mailto:a%3Fbcc%3Db%26c%23d%25@example.com'],
  ['josé@example.com', 'mailto:jos%C3%A9@example.com'],
])('encodes the email address %s as one recipient', (address, expected) => {
  createComposer().composeEmail(address);
  expect(NativeComposer.openComposer).toHaveBeenLastCalledWith(expected);
});
