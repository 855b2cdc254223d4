import { getCountries } from 'libphonenumber-js/min';
import { getEmergencyNumber, isEmergencyNumber } from '../../src/utils/emergencyNumbers';
import { normalizePhoneNumber } from '../../src/utils/phoneNumber';

test.each([
  ['US', '911'],
  ['GB', '999'],
  ['DE', '112'],
  ['AU', '000'],
  ['BR', '192'],
  ['GD', '911'],
  ['OM', '9999'],
  [null, '112'],
])('the emergency number of %s is %s', (region, expected) => {
  expect(getEmergencyNumber(region)).toBe(expected);
});

test('every region accepts its own emergency number as typed', () => {
  for (const region of getCountries()) {
    const phone = getEmergencyNumber(region);
    expect([region, normalizePhoneNumber(phone, region)]).toEqual([
      region,
      { isValid: true, phone },
    ]);
  }
});

test.each(['15', '112', '000', '1122', '9999', '10111', '10177'])(
  '%s is an emergency number',
  phone => {
    expect(isEmergencyNumber(phone)).toBe(true);
  },
);

test.each(['116117', '1177', '+12025550143'])('%s is not an emergency number', phone => {
  expect(isEmergencyNumber(phone)).toBe(false);
});
