/** Code point of the digit zero in each script with its own decimal digits in everyday use. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66,
  0x0de6, 0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x1090, 0x17e0, 0x1810, 0x1c50, 0xabf0, 0xff10,
];

/** Replaces the decimal digits of other scripts with ASCII digits. */
export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, character => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}
