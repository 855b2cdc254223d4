import { getCountryCallingCode, type CountryCode } from 'libphonenumber-js/min';
import { getEmergencyNumber } from './emergencyNumbers';

/** The best-known emergency numbers, and Europe's harmonised helplines such as 116117. */
const UNIVERSAL_PATTERN = /^(112|911|999|116\d{3})$/;

/** The N11 codes and the crisis line. Any other 3 digits are an incomplete number. */
const NORTH_AMERICAN_PATTERN = /^([2-9]11|988)$/;

/** The ranges that most other numbering plans reserve for services. */
const DEFAULT_PATTERN = /^(1\d{2,3}|9\d\d)$/;

/** Emergency, health and helpline numbers outside those ranges. */
const REGIONAL_PATTERNS: [pattern: RegExp, regions: string][] = [
  [/^0[1-4]$/, 'LT LV RU TM UZ'],
  [/^0\d\d$/, 'AU CC CX ES GE LT MX PG SL UZ'],
  [
    /^1[3-9]$/,
    'BF BL CM DJ DZ EH FR GA GF GM GP KM MA MC MF MG ML MQ MR NC NE PF PK PM RE SN TD WF YT',
  ],
  [/^9[0-4]$/, 'BZ ET HR RS'],
  [/^3\d{3}$/, 'FR GF GP MQ RE YT'],
  [/^(110|119|333|919|990)$/, 'BS DM JM KN SX TT'],
  [/^(355|555|666|819|888)$/, 'KH KP LR SO'],
  [/^2611$/, 'IN'],
  [/^02800$/, 'NO'],
  [/^(10111|10177)$/, 'ZA'],
  [/^(11313|11414|90000)$/, 'SE'],
  [/^19222$/, 'DE'],
  [/^13\d{4}$/, 'AU'],
];

/** Returns whether `digits` is a complete emergency or service number in `country`. */
export function isShortNumberInCountry(digits: string, country: CountryCode | undefined): boolean {
  if (country === undefined) {
    return UNIVERSAL_PATTERN.test(digits) || DEFAULT_PATTERN.test(digits);
  }
  const isNorthAmerican = getCountryCallingCode(country) === '1';
  return (
    UNIVERSAL_PATTERN.test(digits) ||
    (isNorthAmerican ? NORTH_AMERICAN_PATTERN : DEFAULT_PATTERN).test(digits) ||
    digits === getEmergencyNumber(country) ||
    REGIONAL_PATTERNS.some(
      ([pattern, regions]) => regions.includes(country) && pattern.test(digits),
    )
  );
}
