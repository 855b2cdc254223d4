import { findKeywordError, normalizeKeyword } from '../../src/services/sharing/keyword';

test.each([
  [' find  mum ', null],
  ['どこ', null],
  ['a'.repeat(20), null],
  ['a'.repeat(21), 'too_long'],
  [' \u200b ', 'empty'],
  ['find1', 'has_digit'],
  ['find٣', 'has_digit'],
])('the keyword %j has the error %s', (input, expectedError) => {
  expect(findKeywordError(normalizeKeyword(input))).toBe(expectedError);
});
