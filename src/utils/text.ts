/** Direction marks, zero-width spaces, soft hyphens and byte-order marks, but not joiners. */
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

const SINGLE_SPACED_ASCII = /^[!-~]+(?: [!-~]+)*$/;

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Lower-case letters that NFKD does not decompose into a base letter and an accent. */
const SEARCH_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

const SEARCH_EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(SEARCH_EQUIVALENTS).join('')}]`, 'g');

/** Counts code points, so that a character outside the BMP counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Normalises typed or pasted single-line input: NFC, no invisible marks, single spaces. */
export function normalizeLine(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** Maps strings that differ only in case, accents, width or spacing to the same key. */
export function toSearchKey(text: string): string {
  // Long lists are mostly such text, which needs none of the costly steps below.
  if (SINGLE_SPACED_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return normalizeLine(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(SEARCH_EQUIVALENT_PATTERN, letter => SEARCH_EQUIVALENTS[letter] ?? letter);
}
