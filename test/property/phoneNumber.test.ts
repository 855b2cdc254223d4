import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js/min';
import examples from 'libphonenumber-js/mobile/examples';
import { callableNumberSchema } from '../../src/storage/records/fields';
import { normalizePhoneNumber } from '../../src/utils/phoneNumber';

const PARAMETERS = { seed: 20270108, numRuns: 1000 };

const NUMBERING_SYSTEMS = 'latn arab arabext deva beng tamldec thai mymr khmr fullwide'.split(' ');

const DIGIT_FORMATS = NUMBERING_SYSTEMS.map(system => new Intl.NumberFormat(`en-u-nu-${system}`));

const SEPARATORS = [
  '',
  '',
  ...' -./()\t\u00a0\u202f\u2011\u2013\u200b\u200e\u200f\u202a\u202c\u2066\ufeff',
];

const regionArbitrary = fc.constantFrom(...getCountries());

const exampleArbitrary = regionArbitrary.map(region => ({
  region,
  example: getExampleNumber(region, examples),
}));

const digitsArbitrary = fc.stringMatching(/^\+?\d{2,14}$/);

test('separators, invisible marks and the script of the digits do not change the result', () => {
  fc.assert(
    fc.property(
      exampleArbitrary,
      fc.constantFrom(...DIGIT_FORMATS),
      fc.array(fc.constantFrom(...SEPARATORS), { minLength: 20, maxLength: 20 }),
      ({ region, example }, digitFormat, separators) => {
        const input = example
          .formatNational()
          .replace(/\d/g, (digit, index) => separators[index] + digitFormat.format(Number(digit)));
        expect(normalizePhoneNumber(input, region)).toEqual({
          isValid: true,
          phone: example.number,
        });
      },
    ),
    PARAMETERS,
  );
});

test('an international number is the same in every region', () => {
  fc.assert(
    fc.property(exampleArbitrary, fc.option(regionArbitrary), ({ example }, region) => {
      expect(normalizePhoneNumber(example.formatInternational(), region)).toEqual({
        isValid: true,
        phone: example.number,
      });
    }),
    PARAMETERS,
  );
});

test('an extension is refused, never cut', () => {
  const markerArbitrary = fc.constantFrom('x', ' x ', ' ext. ', ' Ext: ', ',', ';', 'p', ' poste ');
  fc.assert(
    fc.property(
      exampleArbitrary,
      markerArbitrary,
      fc.nat(9999),
      ({ region, example }, marker, extension) => {
        expect(normalizePhoneNumber(example.number + marker + extension, region)).toEqual({
          isValid: false,
          error: 'extension',
        });
      },
    ),
    PARAMETERS,
  );
});

test('a * or # at any index is refused, never cut', () => {
  fc.assert(
    fc.property(
      exampleArbitrary,
      fc.constantFrom(...'*#＊＃'),
      fc.nat(15),
      ({ region, example }, symbol, index) => {
        const input = example.number.slice(0, index) + symbol + example.number.slice(index);
        expect(normalizePhoneNumber(input, region)).toEqual({ isValid: false, error: 'dial_code' });
      },
    ),
    PARAMETERS,
  );
});

test('every accepted number can be stored', () => {
  fc.assert(
    fc.property(digitsArbitrary, regionArbitrary, (input, region) => {
      const result = normalizePhoneNumber(input, region);
      fc.pre(result.isValid);
      expect(callableNumberSchema.safeParse(result.phone).success).toBe(true);
    }),
    { ...PARAMETERS, numRuns: 300 },
  );
});

test('normalising an accepted number again does not change it', () => {
  fc.assert(
    fc.property(digitsArbitrary, regionArbitrary, (input, region) => {
      const result = normalizePhoneNumber(input, region);
      fc.pre(result.isValid);
      expect(normalizePhoneNumber(result.phone, region)).toEqual(result);
    }),
    { ...PARAMETERS, numRuns: 300 },
  );
});
