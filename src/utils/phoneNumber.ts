import {
  isSupportedCountry,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/min';
import { toAsciiDigits } from './digits';
import { isShortNumberInCountry } from './shortNumbers';
import { normalizeLine } from './text';

export type PhoneNumberError =
  | 'empty'
  | 'dial_code'
  | 'extension'
  | 'invalid_character'
  | 'missing_country_code'
  | 'too_short'
  | 'too_long'
  | 'not_textable'
  | 'invalid';

export type PhoneNumberResult =
  { isValid: true; phone: string } | { isValid: false; error: PhoneNumberError };

const MAX_INPUT_LENGTH = 64;
const SEPARATORS = /[\s()[\]<>./'"\-\u2010-\u2015\u2018-\u201e\u2212\u00b7\u30fc]|\u200c|\u200d/g;
const EXTENSION_SUFFIX =
  /\d([,;~]|(x|ext|extn|extensi[oó]n|p|w|anexo|poste|ramal|int|interno|dw|durchwahl)[:=]?\d+$)/i;

/** Mexico dropped the 1 before mobile numbers in 2019, but address books still have it. */
const LEGACY_MEXICAN_MOBILE = /^\+521(\d{10})$/;

/** In most countries, the longest number that is dialled without its area code. */
const MAX_LOCAL_NUMBER_LENGTH = 8;

/** The countries whose local numbers are longer. Brazil's 300x and 400x numbers are nationwide. */
const LOCAL_NUMBER_PATTERNS: Partial<Record<CountryCode, RegExp>> = {
  AT: /^[1-9]\d{0,8}$/,
  BR: /^(?![34]00)[1-9]\d{0,8}$/,
  DE: /^[1-9]\d{0,8}$/,
};

function toCountryCode(region: string | null): CountryCode | undefined {
  return region !== null && isSupportedCountry(region) ? region : undefined;
}

function removeFormatting(line: string): string {
  return toAsciiDigits(line.normalize('NFKC'))
    .replace(SEPARATORS, '')
    .replace(/^tel:|[,;]+$/gi, '')
    .replace(LEGACY_MEXICAN_MOBILE, '+52$1');
}

function findSyntaxError(compactInput: string): PhoneNumberError | null {
  if (compactInput === '') {
    return 'empty';
  }
  if (/[*#]/.test(compactInput)) {
    return 'dial_code';
  }
  if (EXTENSION_SUFFIX.test(compactInput)) {
    return 'extension';
  }
  return /^\+?\d*$/.test(compactInput) ? null : 'invalid_character';
}

function parseValidNumber(digits: string, defaultCountry?: CountryCode): PhoneNumber | undefined {
  const parsed = parsePhoneNumberFromString(digits, { defaultCountry, extract: false });
  // The first parse can accept an unassigned area code under a calling code that is shared.
  return parsed?.isValid() && isValidPhoneNumber(parsed.number) ? parsed : undefined;
}

/**
 * Where lengths vary, libphonenumber reads the first digits of a local number as its area code,
 * which gives a valid number that belongs to someone else.
 */
function lacksAreaCode(digits: string, parsed: PhoneNumber): boolean {
  const localNumberPattern = parsed.country && LOCAL_NUMBER_PATTERNS[parsed.country];
  if (localNumberPattern !== undefined) {
    return localNumberPattern.test(digits);
  }
  const lacksTrunkPrefix =
    digits === parsed.nationalNumber && digits !== parsed.formatNational().replace(/\D/g, '');
  return lacksTrunkPrefix && digits.length <= MAX_LOCAL_NUMBER_LENGTH;
}

function diagnoseNumber(digits: string, country: CountryCode | undefined): PhoneNumberError {
  switch (validatePhoneNumberLength(digits, country)) {
    case 'TOO_SHORT':
    case 'NOT_A_NUMBER':
      return 'too_short';
    case 'TOO_LONG':
      // The message for `invalid` says that a foreign number needs its +.
      return parseValidNumber(`+${digits}`) ? 'invalid' : 'too_long';
    case 'INVALID_COUNTRY':
      return digits.startsWith('+') ? 'invalid' : 'missing_country_code';
    default:
      return 'invalid';
  }
}

/** Emergency and service numbers have no E.164 form. They can be called but not texted. */
export function isShortNumber(phone: string): boolean {
  return !phone.startsWith('+');
}

/** Normalises typed or pasted `input` to E.164, or to the digits of a short number. */
export function normalizePhoneNumber(input: string, region: string | null): PhoneNumberResult {
  const line = normalizeLine(input);
  if (line.length > MAX_INPUT_LENGTH) {
    return { isValid: false, error: 'too_long' };
  }
  const digits = removeFormatting(line);
  const syntaxError = findSyntaxError(digits);
  if (syntaxError !== null) {
    return { isValid: false, error: syntaxError };
  }
  const country = toCountryCode(region);
  if (isShortNumberInCountry(digits, country)) {
    return { isValid: true, phone: digits };
  }
  // Numbers are pasted with the prefix 00 even where the international prefix is another.
  const parsed = parseValidNumber(digits, country) ?? parseValidNumber(digits.replace(/^00/, '+'));
  if (parsed === undefined) {
    return { isValid: false, error: diagnoseNumber(digits, country) };
  }
  return lacksAreaCode(digits, parsed)
    ? { isValid: false, error: 'too_short' }
    : { isValid: true, phone: parsed.number };
}

/** Like `normalizePhoneNumber`, but rejects short numbers. */
export function normalizeTextableNumber(input: string, region: string | null): PhoneNumberResult {
  const result = normalizePhoneNumber(input, region);
  return result.isValid && isShortNumber(result.phone)
    ? { isValid: false, error: 'not_textable' }
    : result;
}

/** Formats a stored number for display: in national form if it belongs to `region`. */
export function formatPhoneNumber(phone: string, region: string | null): string {
  const parsed = parsePhoneNumberFromString(phone);
  if (parsed === undefined) {
    return phone;
  }
  return parsed.country === region ? parsed.formatNational() : parsed.formatInternational();
}
