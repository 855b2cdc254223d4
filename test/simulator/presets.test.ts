import { SAMPLE_PIN } from '../../dev/presets/samplePin';
import type { Pbkdf2Algorithm } from '../../src/device/KeyDerivation';
import { createPhone, startPhone } from '../support/startPhone';

test.each(['sample', 'large'] as const)('every record of the %s preset is valid', preset => {
  expect(createPhone({ preset }).getStoredData().quarantine).toEqual([]);
});

test('a fresh install has no data, permission or Home role', () => {
  const { storage, permissions, isDefaultHome } = createPhone({ preset: 'fresh' }).getState();

  expect(storage).toEqual({});
  expect(Object.values(permissions)).not.toContain(true);
  expect(isDefaultHome).toBe(false);
});

test('the large preset has 2,000 distinct apps and 5,000 distinct address book entries', () => {
  const { apps, addressBook } = createPhone({ preset: 'large' }).getState();

  expect(new Set(apps.map(app => app.packageName)).size).toBe(2000);
  expect(new Set(addressBook.map(entry => entry.id)).size).toBe(5000);
});

test('a data override replaces a list and merges into a single record', () => {
  const phone = createPhone({ data: { contacts: [], settings: { keyword: 'FIND' } } });

  expect(phone.getStoredData()).toMatchObject({
    contacts: [],
    settings: { keyword: 'FIND', firstRunDone: true },
  });
});

test('a state override with an unknown field is refused', () => {
  expect(() => createPhone({ state: { isLocationEnabled: false } as never })).toThrow(
    'unknown field "isLocationEnabled"',
  );
});

test('the stored sample hash is derived from the sample PIN', async () => {
  const phone = await startPhone();
  const { pinHash, pinSalt } = phone.getServices().store.getData().settings;
  const [algorithm, iterationCount, expectedKey] = pinHash!.split('$');

  const key = await phone.getDevice().keyDerivation.deriveKey(SAMPLE_PIN, {
    algorithm: algorithm as Pbkdf2Algorithm,
    iterationCount: Number(iterationCount),
    saltBase64: pinSalt!,
  });

  expect(key).toBe(expectedKey);
});
