import type { KeyDerivation } from '../device/KeyDerivation';
import NativeKeyDerivation from './specs/NativeKeyDerivation';

export function createKeyDerivation(): KeyDerivation {
  return {
    generateSalt: () => NativeKeyDerivation.generateSalt(),
    deriveKey: (password, { algorithm, iterationCount, saltBase64 }) =>
      NativeKeyDerivation.deriveKey(password, algorithm, iterationCount, saltBase64),
  };
}
