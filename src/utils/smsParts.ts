const GSM_BASIC_CHARACTERS =
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
  '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà';

/** Each takes two septets. */
const GSM_EXTENDED_CHARACTERS = '\f^{}\\[~]|€';

const GSM_CAPACITY = { single: 160, multipart: 153 };
const UCS2_CAPACITY = { single: 70, multipart: 67 };

/** Returns `null` if `body` has a character outside GSM-7. */
function countSeptets(body: string): number | null {
  let septetCount = 0;
  for (const character of body) {
    if (GSM_BASIC_CHARACTERS.includes(character)) {
      septetCount += 1;
    } else if (GSM_EXTENDED_CHARACTERS.includes(character)) {
      septetCount += 2;
    } else {
      return null;
    }
  }
  return septetCount;
}

export function countSmsParts(body: string): number {
  const septetCount = countSeptets(body);
  const length = septetCount ?? body.length;
  const capacity = septetCount === null ? UCS2_CAPACITY : GSM_CAPACITY;
  return length <= capacity.single ? 1 : Math.ceil(length / capacity.multipart);
}
