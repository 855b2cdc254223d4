import type { KeyDerivation, Pbkdf2Parameters } from '../../../src/device/KeyDerivation';
import type { PhoneSystem } from '../system/PhoneSystem';

const SALT_BYTE_COUNT = 16;
const KEY_BIT_COUNT = 256;
const HASHES_BY_ALGORITHM = { PBKDF2WithHmacSHA256: 'SHA-256', PBKDF2WithHmacSHA1: 'SHA-1' };

function encodeBase64(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes));
}

async function derivePbkdf2Key(password: string, parameters: Pbkdf2Parameters): Promise<string> {
  const passwordBytes = new TextEncoder().encode(password);
  const key = await crypto.subtle.importKey('raw', passwordBytes, 'PBKDF2', false, ['deriveBits']);
  const algorithm = {
    name: 'PBKDF2',
    hash: HASHES_BY_ALGORITHM[parameters.algorithm],
    iterations: parameters.iterationCount,
    salt: Uint8Array.from(atob(parameters.saltBase64), character => character.charCodeAt(0)),
  };
  return encodeBase64(
    new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, KEY_BIT_COUNT)),
  );
}

export function createKeyDerivation({ state, scheduler }: PhoneSystem): KeyDerivation {
  return {
    generateSalt: async () => encodeBase64(crypto.getRandomValues(new Uint8Array(SALT_BYTE_COUNT))),
    async deriveKey(password, parameters) {
      const { apiLevel } = state.getState();
      if (parameters.algorithm === 'PBKDF2WithHmacSHA256' && apiLevel < 26) {
        throw new Error(`${parameters.algorithm} is not available on API ${apiLevel}`);
      }
      return scheduler.trackWork(derivePbkdf2Key(password, parameters));
    },
  };
}
