export type Pbkdf2Algorithm = 'PBKDF2WithHmacSHA256' | 'PBKDF2WithHmacSHA1';

export interface Pbkdf2Parameters {
  algorithm: Pbkdf2Algorithm;
  iterationCount: number;
  saltBase64: string;
}

export interface KeyDerivation {
  /** Resolves 16 bytes from the platform's secure generator, in Base64. */
  generateSalt(): Promise<string>;
  /** Resolves a 256-bit key in Base64. Rejects for `PBKDF2WithHmacSHA256` below API 26. */
  deriveKey(password: string, parameters: Pbkdf2Parameters): Promise<string>;
}
