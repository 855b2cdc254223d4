import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
} from 'libphonenumber-js/min';
import { toAsciiDigits } from './digits';
import { isEmergencyNumber } from './emergencyNumbers';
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
const SEPARATORS = /[\s()[\]./\-\u2010-\u2015\u2212\u00b7\u30fc]|\u200c|\u200d/g;
const EXTENSION_SUFFIX =
  /\d([,;~]|(x|ext|extension|extn|p|w|poste|ramal|int|interno|dw)[:=]?\d+$)/i;

/** Europe's harmonised helplines, such as 116117, and 4-digit services such as 1177 or 3114. */
const SERVICE_NUMBER = /^(116\d{3}|[13]\d{3})$/;

function toCountryCode(region: string | null): CountryCode | undefined {
  return region !== null && isSupportedCountry(region) ? region : undefined;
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

function diagnoseNumber(digits: string, country: CountryCode | undefined): PhoneNumberError {
  switch (validatePhoneNumberLength(digits, country)) {
    case 'TOO_SHORT':
    case 'NOT_A_NUMBER':
      return 'too_short';
    case 'TOO_LONG':
      return 'too_long';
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
  const digits = toAsciiDigits(line.normalize('NFKC'))
    .replace(/^tel:/i, '')
    .replace(SEPARATORS, '');
  const syntaxError = findSyntaxError(digits);
  if (syntaxError !== null) {
    return { isValid: false, error: syntaxError };
  }
  if (isEmergencyNumber(digits) || SERVICE_NUMBER.test(digits)) {
    return { isValid: true, phone: digits };
  }
  const defaultCountry = toCountryCode(region);
  const parsed = parsePhoneNumberFromString(digits, { defaultCountry, extract: false });
  return parsed?.isValid()
    ? { isValid: true, phone: parsed.number }
    : { isValid: false, error: diagnoseNumber(digits, defaultCountry) };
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
