// The paths in appGlyphs.json are Material Design Icons by Pictogrammers, licensed under Apache-2.0.
import appGlyphs from './appGlyphs.json';
import { createSvgUri } from './svg';

const ICONS_BY_LABEL = new Map(
  Object.entries(appGlyphs).map(([label, { color, path }]) => [
    label,
    createSvgUri(
      160,
      160,
      `<rect width="160" height="160" rx="44" fill="${color}"/>` +
        `<path transform="translate(32 32) scale(4)" d="${path}" fill="#fff"/>`,
    ),
  ]),
);

const ICONS = Array.from(ICONS_BY_LABEL.values());

/** An app without a glyph of its own gets one that is chosen by a checksum of `label`. */
export function drawAppIcon(label: string): string {
  const checksum = label.split('').reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return ICONS_BY_LABEL.get(label) ?? ICONS[checksum % ICONS.length]!;
}
