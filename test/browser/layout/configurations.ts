import { LANGUAGES } from '../../../src/constants/languages';

const VIEWPORTS = [
  { width: 800, height: 1280 },
  { width: 800, height: 360 },
  { width: 412, height: 915 },
  { width: 360, height: 640 },
  { width: 320, height: 568 },
];

/** An orthogonal array: each pair of values from two columns occurs in one row. */
const APPEARANCES = [
  { textScale: 'large', fontScale: 2, palette: 'light' },
  { textScale: 'extraLarge', fontScale: 1, palette: 'light' },
  { textScale: 'extraLarge', fontScale: 2, palette: 'dark' },
  { textScale: 'large', fontScale: 1, palette: 'dark' },
] as const;

/**
 * Covers every pair of values of language, viewport, text size, font scale and palette. German,
 * which has the longest words, gets the largest text on the smallest viewport.
 */
export const CONFIGURATIONS = LANGUAGES.flatMap((language, languageIndex) =>
  VIEWPORTS.map((viewport, viewportIndex) => ({
    language,
    viewport,
    ...APPEARANCES[(languageIndex + viewportIndex) % APPEARANCES.length],
  })),
);

export type Configuration = (typeof CONFIGURATIONS)[number];

export function formatConfiguration(configuration: Configuration): string {
  const { language, viewport, textScale, fontScale, palette } = configuration;
  return `${language}-${viewport.width}x${viewport.height}-${textScale}-${fontScale}-${palette}`;
}
