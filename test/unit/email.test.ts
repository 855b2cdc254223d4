import { normalizeEmail } from '../../src/utils/email';

test.each([
  ' Anna@Example.COM ',
  'anna @ example. com',
  'mailto:anna@example.com',
  '"Example, Anna" <anna@example.com>;',
  'anna@example.com.',
  '\u202aanna@example.com\u202c',
  'ａｎｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
])('%j is the same address as clean input', input => {
  expect(normalizeEmail(input)).toEqual({ isValid: true, email: 'anna@example.com' });
});

test.each(["o'neill+home@mail.example.co.uk", 'jürgen@müller.example', 'a_1@1-a.example'])(
  '%s is kept unchanged',
  email => {
    expect(normalizeEmail(email)).toEqual({ isValid: true, email });
  },
);

test.each([
  ['anna.example.com', 'missing_at'],
  ['anna@example.com, tom@example.com', 'multiple'],
  ['Anna <anna@example.com>, Tom <tom@example.com>', 'multiple'],
  ['@example.com', 'invalid_local_part'],
  ['anna smith@example.com', 'invalid_local_part'],
  ['anna..smith@example.com', 'invalid_local_part'],
  ['anna\ud83d@example.com', 'invalid_local_part'],
  ['anna@example', 'invalid_domain'],
  ['anna@example,com', 'invalid_domain'],
  ['anna@example.c', 'invalid_domain'],
  ['anna@example.com?subject=hello', 'invalid_domain'],
])('%j is refused as %s', (input, error) => {
  expect(normalizeEmail(input)).toEqual({ isValid: false, error });
});

test('an address over the length limit is refused', () => {
  expect(normalizeEmail(`${'a'.repeat(243)}@example.com`)).toEqual({
    isValid: false,
    error: 'too_long',
  });
});
