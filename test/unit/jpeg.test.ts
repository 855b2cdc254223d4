import fc from 'fast-check';
import { isJpegBase64 } from '../../src/utils/jpeg';

const START = [0xff, 0xd8, 0xff];
const END = [0xff, 0xd9];

function encodeBytes(bytes: number[]): string {
  return Buffer.from(bytes).toString('base64');
}

test('accepts data exactly when it ends with the end marker', () => {
  const byte = fc.oneof(fc.constantFrom(...END), fc.nat(255));
  fc.assert(
    fc.property(fc.array(byte, { minLength: 2 }), content => {
      const hasEndMarker = content.slice(-2).join() === END.join();
      expect(isJpegBase64(encodeBytes([...START, ...content]))).toBe(hasEndMarker);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test.each([
  ['another image format', encodeBytes([0x89, 0x50, 0x4e, 0x47, ...END])],
  ['a character outside Base64', '/9j/AA!A/9k='],
  ['padding inside the data', '/9j/AA==/9k='],
  ['a deleted character', '/9j/AAA/9k='],
])('rejects %s', (_description, base64) => {
  expect(isJpegBase64(base64)).toBe(false);
});
