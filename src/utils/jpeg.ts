/** The bytes FF D8 FF. */
const START_MARKER = '/9j/';

/** The bytes FF D9 at the end of the data, in each of the three Base64 alignments. */
const END_MARKER = /([Pfv/]\/Z|\/9k=|[DHLPTXbfjnrvz37/]\/2Q==)$/;

const INVALID_BASE64 = /[^A-Za-z0-9+/=]|=[^=]/;

/** Checks the encoding and the start and end markers. It does not decode the image. */
export function isJpegBase64(base64: string): boolean {
  return (
    base64.length % 4 === 0 &&
    base64.startsWith(START_MARKER) &&
    END_MARKER.test(base64.slice(-8)) &&
    !INVALID_BASE64.test(base64)
  );
}
