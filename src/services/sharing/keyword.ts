import { MAX_KEYWORD_LENGTH } from '../../constants/sharing';
import { toAsciiDigits } from '../../utils/digits';
import { countCharacters, normalizeLine } from '../../utils/text';

export type KeywordError = 'empty' | 'too_long' | 'has_digit';

export function normalizeKeyword(text: string): string {
  return normalizeLine(text.toUpperCase());
}

export function matchesKeyword(body: string, keyword: string): boolean {
  return normalizeKeyword(body) === normalizeKeyword(keyword);
}

export function findKeywordError(keyword: string): KeywordError | null {
  if (keyword === '') {
    return 'empty';
  }
  if (countCharacters(keyword) > MAX_KEYWORD_LENGTH) {
    return 'too_long';
  }
  // Android 17 can withhold an SMS for hours if it resembles a one-time code.
  return /\d/.test(toAsciiDigits(keyword)) ? 'has_digit' : null;
}
