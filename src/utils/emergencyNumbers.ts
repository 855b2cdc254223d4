/** Every GSM phone treats 112 as an emergency number, whatever the local number is. */
const DEFAULT_EMERGENCY_NUMBER = '112';

/** The general emergency number, or the ambulance number where a region has no general one. */
const REGIONS_BY_EMERGENCY_NUMBER: Record<string, string> = {
  '000': 'AU CC CX NF',
  '101': 'IL',
  '103': 'BY UZ',
  '106': 'PE',
  '110': 'JM',
  '111': 'NZ',
  '115': 'IR VN',
  '118': 'BO',
  '119': 'JP KR TW',
  '120': 'CN',
  '123': 'CO EG',
  '131': 'CL',
  '192': 'BR',
  '911':
    'AG AI AR AS AW BM BS BZ CA CR DM DO EC FJ FM GD GU HN JO KN KY LC LR MH MP MS MX PA PH PR PW ' +
    'PY SA SV TC TO TV US UY VC VE VG VI',
  '995': 'SG',
  '999': 'AC AE BD BH FK GB GG HK IM JE KE MO MY NU QA SB SC SD SH SS SZ UG',
  '1122': 'PK',
  '1669': 'TH',
  '1990': 'LK',
  '9999': 'OM',
  '10111': 'NA',
};

/** Further emergency numbers of more than 3 digits, from libphonenumber's short number metadata. */
const OTHER_LONG_EMERGENCY_NUMBERS = '1022 1220 1298 1444 1730 2611 10177 90000'.split(' ');

export function getEmergencyNumber(region: string | null): string {
  const entry = Object.entries(REGIONS_BY_EMERGENCY_NUMBER).find(
    ([, regions]) => region !== null && regions.split(' ').includes(region),
  );
  return entry?.[0] ?? DEFAULT_EMERGENCY_NUMBER;
}

/**
 * Treats every number of up to 3 digits as an emergency number. The error is on the safe side:
 * such a number opens the dialer, is never shown as called, and is skipped by a test SOS.
 */
export function isEmergencyNumber(phone: string): boolean {
  return (
    /^\d{2,3}$/.test(phone) ||
    [...Object.keys(REGIONS_BY_EMERGENCY_NUMBER), ...OTHER_LONG_EMERGENCY_NUMBERS].includes(phone)
  );
}
