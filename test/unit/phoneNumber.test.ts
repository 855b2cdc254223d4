import {
  formatPhoneNumber,
  normalizePhoneNumber,
  normalizeTextableNumber,
} from '../../src/utils/phoneNumber';

describe('normalizePhoneNumber', () => {
  test.each([
    ['(202) 555-0143', 'US', '+12025550143'],
    ['0012025550143', 'GB', '+12025550143'],
    ['1.202.555.0143', 'US', '+12025550143'],
    ['\u202a+1\u00a0(202)\u00a0555\u20110143\u202c', 'DE', '+12025550143'],
    ['\u200e202\u200b555\u20130143\n', 'US', '+12025550143'],
    ['tel:+1-202-555-0143', 'FR', '+12025550143'],
    ['“202 555 0143”,', 'US', '+12025550143'],
    ['011 44 7400 123456', 'US', '+447400123456'],
    ['0044 7400 123456', 'US', '+447400123456'],
    ['0044 7400 123456', null, '+447400123456'],
    ['+44 (0)20 7946 0958', 'US', '+442079460958'],
    ['447400123456', 'GB', '+447400123456'],
    ['7400123456', 'GB', '+447400123456'],
    ['Tel.: 030 / 123 456-78', 'DE', '+493012345678'],
    ['+49 0171 1234567', 'DE', '+491711234567'],
    ['06.12.34.56.78', 'FR', '+33612345678'],
    ['612 34 56 78', 'ES', '+34612345678'],
    ['02 1234 5678', 'IT', '+390212345678'],
    ["079 123'45'67", 'CH', '+41791234567'],
    ['32 12 34 56', 'DK', '+4532123456'],
    ['(11) 96123-4567', 'BR', '+5511961234567'],
    ['+52 1 55 1234 5678', 'MX', '+525512345678'],
    ['011 15-2345-6789', 'AR', '+5491123456789'],
    ['٠١٠٠ ١٢٣ ٤٥٦٧', 'EG', '+201001234567'],
    ['۰۹۱۲ ۳۴۵ ۶۷۸۹', 'IR', '+989123456789'],
    ['८१२३४ ५६७८९', 'IN', '+918123456789'],
    ['＋８１（９０）１２３４ー５６７８', 'US', '+819012345678'],
    ['3101', 'TK', '+6903101'],
  ])('reads %j in %s as %s', (input, region, phone) => {
    expect(normalizePhoneNumber(input, region)).toEqual({ isValid: true, phone });
  });

  test.each([
    ['112', 'DE', '112'],
    ['116 117', 'DE', '116117'],
    ['19222', 'DE', '19222'],
    ['9-1-1', 'US', '911'],
    ['988', 'US', '988'],
    ['111', 'GB', '111'],
    ['15', 'FR', '15'],
    ['31 14', 'FR', '3114'],
    ['061', 'ES', '061'],
    ['000', 'AU', '000'],
    ['13 11 14', 'AU', '131114'],
    ['1177', 'SE', '1177'],
    ['10177', 'ZA', '10177'],
    ['112', null, '112'],
  ])('keeps the short number %j in %s as %s', (input, region, phone) => {
    expect(normalizePhoneNumber(input, region)).toEqual({ isValid: true, phone });
  });

  test.each([
    [' \u200e ', 'US', 'empty'],
    ['*67 202 555 0143', 'US', 'dial_code'],
    ['202 555 0143#', 'US', 'dial_code'],
    ['202 555 0143 x12', 'US', 'extension'],
    ['202 555 0143 (ext. 12)', 'US', 'extension'],
    ['202 555 0143,,12', 'US', 'extension'],
    ['tel:+12025550143;ext=12', 'US', 'extension'],
    ['030 123456 Durchwahl 12', 'DE', 'extension'],
    ['912 345 678 extensión 4', 'ES', 'extension'],
    ['1-800-FLOWERS', 'US', 'invalid_character'],
    ['2O2 555 0143', 'US', 'invalid_character'],
    ['BANK07400123456', 'GB', 'invalid_character'],
    ['202+5550143', 'US', 'invalid_character'],
    ['202 555 0143', null, 'missing_country_code'],
    ['202 555 0143', 'ZZ', 'missing_country_code'],
    ['+', 'US', 'too_short'],
    ['202', 'US', 'too_short'],
    ['1234', 'US', 'too_short'],
    ['030', 'DE', 'too_short'],
    ['202 555 0143 / 202 555 0144', 'US', 'too_long'],
    ['1'.repeat(65), 'US', 'too_long'],
    ['447400123456', 'US', 'invalid'],
    ['+999 123 456 789', 'US', 'invalid'],
    ['553 321 7159', 'PR', 'invalid'],
  ])('refuses %j in %s as %s', (input, region, error) => {
    expect(normalizePhoneNumber(input, region)).toEqual({ isValid: false, error });
  });

  test.each([
    ['555-0143', 'US'],
    ['456 78 90', 'DE'],
    ['1234567', 'DE'],
    ['456 78 90', 'AT'],
    ['456 78 90', 'SE'],
    ['91234-5678', 'BR'],
  ])('asks for the area code of the local number %j in %s', (input, region) => {
    expect(normalizePhoneNumber(input, region)).toEqual({ isValid: false, error: 'too_short' });
  });
});

test('normalizeTextableNumber refuses a short number', () => {
  expect(normalizeTextableNumber('116117', 'DE')).toEqual({
    isValid: false,
    error: 'not_textable',
  });
});

test.each([
  ['+12025550143', 'US', '(202) 555-0143'],
  ['+12025550143', 'GB', '+1 202 555 0143'],
  ['+12025550143', null, '+1 202 555 0143'],
  ['116117', 'DE', '116117'],
])('formatPhoneNumber shows %s in %s as %s', (phone, region, expected) => {
  expect(formatPhoneNumber(phone, region)).toBe(expected);
});
