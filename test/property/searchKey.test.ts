import fc from 'fast-check';
import { toSearchKey } from '../../src/utils/text';

const PARAMETERS = { seed: 20270108, numRuns: 300 };
const ZERO_WIDTH_SPACE = '\u200b';

test('the ASCII fast path returns the same key as full normalisation', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme-ascii' })), words => {
      const text = words.join(' ');
      expect(toSearchKey(text)).toBe(toSearchKey(ZERO_WIDTH_SPACE + text));
    }),
    PARAMETERS,
  );
});
