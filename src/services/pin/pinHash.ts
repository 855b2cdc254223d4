import type { KeyDerivation, Pbkdf2Algorithm, Pbkdf2Parameters } from '../../device/KeyDerivation';

const ITERATION_COUNT = 20000;
const SHA256_MIN_API_LEVEL = 26;

export interface StoredPin {
  pinHash: string;
  pinSalt: string;
}

async function computeHash(
  keyDerivation: KeyDerivation,
  pin: string,
  parameters: Pbkdf2Parameters,
): Promise<string> {
  const key = await keyDerivation.deriveKey(pin, parameters);
  return [parameters.algorithm, parameters.iterationCount, key].join('$');
}

export async function hashPin(
  keyDerivation: KeyDerivation,
  pin: string,
  apiLevel: number,
): Promise<StoredPin> {
  const pinSalt = await keyDerivation.generateSalt();
  const pinHash = await computeHash(keyDerivation, pin, {
    algorithm: apiLevel >= SHA256_MIN_API_LEVEL ? 'PBKDF2WithHmacSHA256' : 'PBKDF2WithHmacSHA1',
    iterationCount: ITERATION_COUNT,
    saltBase64: pinSalt,
  });
  return { pinHash, pinSalt };
}

/** Uses the parameters stored in `pinHash`, so a PIN survives an Android upgrade. */
export async function matchesPinHash(
  keyDerivation: KeyDerivation,
  pin: string,
  { pinHash, pinSalt }: StoredPin,
): Promise<boolean> {
  const [algorithm, iterationCount] = pinHash.split('$');
  const actualHash = await computeHash(keyDerivation, pin, {
    algorithm: algorithm as Pbkdf2Algorithm,
    iterationCount: Number(iterationCount),
    saltBase64: pinSalt,
  });
  return actualHash === pinHash;
}
