import type { ImageCodec } from '../../dev/phone/ImageCodec';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);
const JPEG_END = Buffer.from([0xff, 0xd9]);

async function decodeImage(uri: string) {
  const source = Buffer.from(uri.split('base64,')[1] ?? '', 'base64').toString();
  const match = /^<svg [^>]*width="(\d+)" height="(\d+)"/.exec(source);
  if (match === null) {
    throw new Error('uri is not an SVG data URI with a width and a height');
  }
  return { uri, width: Number(match[1]), height: Number(match[2]) };
}

/** Node has no canvas, so a crop is a description of its input between JPEG markers. */
export const headlessImageCodec: ImageCodec = {
  decodeImage,
  async encodeCrop(uri, region) {
    const description = Buffer.from(JSON.stringify({ uri, ...region }));
    return Buffer.concat([JPEG_START, description, JPEG_END]).toString('base64');
  },
};
