import { LANGUAGES, type Language } from '../../../src/constants/languages';

const SMALLEST_VIEWPORT = { width: 320, height: 568 };
const LARGEST_TEXT = { textScale: 'extraLarge', fontScale: 2, palette: 'dark' } as const;

const VIEWPORTS = [
  { width: 800, height: 1280 },
  { width: 800, height: 360 },
  { width: 412, height: 915 },
  { width: 360, height: 640 },
  SMALLEST_VIEWPORT,
];

/** An orthogonal array: each pair of values from two columns occurs in one row. */
const APPEARANCES = [
  { textScale: 'large', fontScale: 2, palette: 'light' },
  { textScale: 'extraLarge', fontScale: 1, palette: 'light' },
  LARGEST_TEXT,
  { textScale: 'large', fontScale: 1, palette: 'dark' },
] as const;

export type Configuration = ReturnType<typeof createConfiguration>;

function createConfiguration(
  languageIndex: number,
  viewportIndex: number,
  appearanceIndex: number,
) {
  return {
    language: LANGUAGES[languageIndex],
    viewport: VIEWPORTS[viewportIndex % VIEWPORTS.length],
    ...APPEARANCES[appearanceIndex % APPEARANCES.length],
  };
}

/** The largest text on the smallest viewport. */
function createWorstCase(language: Language): Configuration {
  return { language, viewport: SMALLEST_VIEWPORT, ...LARGEST_TEXT };
}

/**
 * Gives a scene every language, viewport and appearance. The pairings rotate with `sceneIndex`,
 * so any 20 consecutive scenes cover all combinations. German has the longest words.
 */
export function listPairwiseConfigurations(sceneIndex: number): Configuration[] {
  return [
    ...LANGUAGES.map((_, index) =>
      createConfiguration(index, index + sceneIndex, index + sceneIndex),
    ),
    createWorstCase('de'),
  ];
}

/** Every language at every viewport, and in its worst case. */
export const FULL_CONFIGURATIONS = LANGUAGES.flatMap((language, languageIndex) => [
  ...VIEWPORTS.map((_, index) => createConfiguration(languageIndex, index, index + languageIndex)),
  createWorstCase(language),
]);

export function formatConfiguration(configuration: Configuration): string {
  const { language, viewport, textScale, fontScale, palette } = configuration;
  return `${language}-${viewport.width}x${viewport.height}-${textScale}-${fontScale}-${palette}`;
}
