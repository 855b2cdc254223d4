import { getCountries, getCountryCallingCode } from 'libphonenumber-js/min';

export interface Region {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  /** With its plus sign. */
  callingCode: string;
}

/** The regions whose national phone numbers can be parsed. */
export const REGION_CODES = getCountries();

/** Sorts the regions by name. A region that is absent from `names` is listed under its code. */
export function listRegions(names: Record<string, string>, locale: string): Region[] {
  const collator = new Intl.Collator(locale);
  return REGION_CODES.map(code => ({
    code,
    name: names[code] || code,
    callingCode: `+${getCountryCallingCode(code)}`,
  })).sort((first, second) => collator.compare(first.name, second.name));
}
