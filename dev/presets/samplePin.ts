export const SAMPLE_PIN = '1234';

/** Precomputed, with a low iteration count that keeps tests fast. */
export const SAMPLE_PIN_SETTINGS = {
  pinHash: 'PBKDF2WithHmacSHA256$1000$j46zRJT1Obnz4/gSjG/pQQhLmi7RacJF0M3OOoGvI7I=',
  pinSalt: 'cG9yY2hsaWdodC1zYWx0IQ==',
};

export const NO_PIN_SETTINGS = { pinHash: null, pinSalt: null };
