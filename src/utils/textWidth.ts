const FIRST_GLYPH_CODE = 32;

/** Advance widths of the bundled bold font from U+0020 to U+007E, in hundredths of an em. */
const GLYPH_WIDTHS = [
  32, 31, 39, 77, 61, 97, 73, 21, 34, 34, 49, 60, 28, 38, 28, 44, 66, 44, 58, 60, 63, 61, 63, 54,
  63, 58, 28, 28, 57, 62, 57, 55, 79, 68, 65, 66, 69, 60, 57, 72, 71, 43, 57, 67, 56, 86, 72, 75,
  63, 76, 65, 61, 61, 69, 65, 89, 69, 65, 62, 34, 44, 35, 59, 40, 29, 56, 60, 51, 60, 57, 37, 60,
  58, 30, 26, 56, 32, 89, 58, 58, 60, 60, 38, 51, 38, 57, 53, 74, 54, 53, 51, 39, 26, 39, 54,
];

/** Estimates for characters that the system font draws. */
const ALPHABETIC_GLYPH_WIDTH = 66;
const FULL_WIDTH_GLYPH_WIDTH = 100;
const FIRST_FULL_WIDTH_CODE = 0x2e80;

function getGlyphWidth(character: string): number {
  const code = character.charCodeAt(0);
  const estimate = code < FIRST_FULL_WIDTH_CODE ? ALPHABETIC_GLYPH_WIDTH : FULL_WIDTH_GLYPH_WIDTH;
  return GLYPH_WIDTHS[code - FIRST_GLYPH_CODE] ?? estimate;
}

/** Estimates the width of `text` on one line, in dp, without a layout pass. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const width = Array.from(text).reduce((sum, character) => sum + getGlyphWidth(character), 0);
  return (width * fontSize) / 100;
}

/** Ignores links, which may break anywhere. */
export function estimateLongestWordWidth(text: string, fontSize: number): number {
  const words = text.replace(/https:\S+/g, '').match(/[^ \n-]+-?/g) ?? [];
  return Math.max(0, ...words.map(word => estimateTextWidth(word, fontSize)));
}
