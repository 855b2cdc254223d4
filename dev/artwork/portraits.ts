import { PHOTO_SIZE_PX } from '../../src/constants/limits';
import { createSvgUri } from './svg';

export interface Appearance {
  background: string;
  skin: string;
  hair: string;
  shirt: string;
  hasLongHair?: boolean;
  hasGlasses?: boolean;
}

const GLASSES =
  '<g fill="none" stroke="#3a3a3a" stroke-width="1.2">' +
  '<circle cx="42.5" cy="47" r="5.5"/><circle cx="57.5" cy="47" r="5.5"/>' +
  '<path d="M48 47h4"/></g>';

/** Draws a head and shoulders in a square of `size` whose top left corner is at `x`, `y`. */
export function drawPerson(appearance: Appearance, x: number, y: number, size: number): string {
  const { skin, hair, shirt, hasLongHair, hasGlasses } = appearance;
  return [
    `<g transform="translate(${x} ${y}) scale(${size / 100})">`,
    hasLongHair ? `<rect x="26" y="19" width="48" height="56" rx="23" fill="${hair}"/>` : '',
    `<path d="M12 100c0-17 16-26 38-26s38 9 38 26z" fill="${shirt}"/>`,
    `<rect x="43" y="60" width="14" height="20" rx="7" fill="${skin}"/>`,
    `<ellipse cx="50" cy="47" rx="19" ry="22" fill="${skin}"/>`,
    `<path d="M30 45c-2-17 8-24 20-24s22 7 20 24c-5-8-12-13-22-13-8 0-14 5-18 13z" fill="${hair}"/>`,
    '<g fill="#222"><circle cx="43" cy="47" r="1.9"/><circle cx="57" cy="47" r="1.9"/></g>',
    '<path d="M43 57q7 6 14 0" fill="none" stroke="#5a2420" stroke-width="2" stroke-linecap="round"/>',
    hasGlasses ? GLASSES : '',
    '</g>',
  ].join('');
}

export function drawPortrait(appearance: Appearance): string {
  return createSvgUri(
    PHOTO_SIZE_PX,
    PHOTO_SIZE_PX,
    `<rect width="100%" height="100%" fill="${appearance.background}"/>` +
      drawPerson(appearance, 0, 0, PHOTO_SIZE_PX),
  );
}
