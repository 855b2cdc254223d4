import fc from 'fast-check';
import { LANGUAGES } from '../../src/constants/languages';
import { calculateAge, parseDateOfBirth } from '../../src/services/medical/dateOfBirth';

const TODAY = '2027-01-07';

function parseText(text: string) {
  return parseDateOfBirth({ text, selectedDate: null }, TODAY);
}

describe('parseDateOfBirth', () => {
  test.each([
    '25 March 1938',
    'March 25, 1938',
    'Friday the 25th of MARCH 1938',
    '25-Mar-38',
    '25mar1938',
    '1938 March 25',
    '25/03/1938',
    '3/25/38',
    ' 25. 3. 1938 ',
    '25.III.1938',
    '1938-03-25',
    '19380325',
    '25031938',
    '03251938',
    '250338',
    '25. März 1938',
    '25 de marzo de 1938',
    '25 de março de 1938',
    'le 25 mars 1938',
    '1938年3月25日',
    '２５／０３／１９３８',
    '\u200f٢٥/٣/١٩٣٨',
  ])('reads %j as 25 March 1938', text => {
    expect(parseText(text)).toEqual({ status: 'valid', date: '1938-03-25' });
  });

  test.each([
    ['3/4/1938', ['1938-04-03', '1938-03-04']],
    ['03041938', ['1938-04-03', '1938-03-04']],
    ['25 March 24', ['1924-03-25', '2024-03-25']],
  ])('offers each reading of %j', (text, candidates) => {
    expect(parseText(text)).toEqual({ status: 'ambiguous', candidates });
  });

  test.each([
    ['4/4/1938', '1938-04-04'],
    ['1938-03-04', '1938-03-04'],
    ['29 Feb 1940', '1940-02-29'],
    ['7 January 2027', TODAY],
    ['  ', null],
  ])('reads %j as %s', (text, date) => {
    expect(parseText(text)).toEqual({ status: 'valid', date });
  });

  test.each([
    ['8 January 2027', 'future'],
    ['25 March 1838', 'too_old'],
    ['29 Feb 1938', 'nonexistent'],
    ['0 March 1938', 'nonexistent'],
    ['13/13/1938', 'nonexistent'],
    ['1938', 'unreadable'],
    ['March 1938', 'unreadable'],
    ['25 jui 1938', 'unreadable'],
    ['25/3/938', 'unreadable'],
    ['1121938', 'unreadable'],
  ])('refuses %j as %s', (text, status) => {
    expect(parseText(text)).toEqual({ status });
  });

  test('reads back any date that is written with a month name in a supported language', () => {
    fc.assert(
      fc.property(
        fc.date({ min: new Date('1910-01-01'), max: new Date(TODAY), noInvalidDate: true }),
        fc.constantFrom(...LANGUAGES, 'en-GB', 'de-AT'),
        fc.constantFrom('long', 'short'),
        (date, locale, month) => {
          const options = { day: 'numeric', month, year: 'numeric', timeZone: 'UTC' } as const;
          expect(parseText(date.toLocaleDateString(locale, options))).toEqual({
            status: 'valid',
            date: date.toISOString().slice(0, 10),
          });
        },
      ),
      { seed: 1938, numRuns: 1000 },
    );
  });
});

describe('calculateAge', () => {
  test.each([
    ['1938-01-08', '2027-01-07', 88],
    ['1938-01-07', '2027-01-07', 89],
    ['1940-02-29', '2027-02-28', 86],
    ['1940-02-29', '2027-03-01', 87],
  ])('someone born on %s is, on %s, aged %d', (dateOfBirth, today, age) => {
    expect(calculateAge(dateOfBirth, today)).toBe(age);
  });
});
