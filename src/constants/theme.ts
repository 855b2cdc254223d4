import { PALETTES, type Palette } from './palettes';
import {
  BASE_FONT_SIZES,
  FONT_SCALE_GROWTH_DP,
  MAX_PINNED_TEXT_GROWTH,
  TEXT_SCALE_FACTORS,
  type FontSizes,
} from './typography';

export const RADII = { field: 12, card: 20, sheet: 24, dock: 26 } as const;

export const SPACING = { tiny: 4, gap: 8, small: 12, medium: 16, large: 24 } as const;

const MAX_CONTENT_WIDTH = 640;
const LANDSCAPE_CONTROLS_WIDTH = 304;
const LANDSCAPE_MIN_WIDTH = 560;
const SHORT_VIEWPORT_HEIGHT = 680;
const TABLET_MIN_SIDE = 600;
const TABLET_SCALE = 1.25;

export interface Size {
  width: number;
  height: number;
}

export interface ThemeOptions {
  paletteName: keyof typeof PALETTES;
  textScale: keyof typeof TEXT_SCALE_FACTORS;
  fontScale: number;
  isReduceMotionEnabled: boolean;
  /** The window without its safe-area insets. */
  viewport: Size;
}

export interface Theme extends Pick<ThemeOptions, 'isReduceMotionEnabled' | 'viewport'> {
  colors: Palette;
  isDark: boolean;
  isLandscape: boolean;
  /** Home uses its smaller icons and buttons. */
  isShortViewport: boolean;
  /** Multiplies the size of controls and images: above 1 on tablets. */
  sizeScale: number;
  /** Width of the pinned controls when they are beside the content, in landscape. */
  sideControlsWidth: number;
  /** All the width that is available to a screen's content. */
  fullContentWidth: number;
  /** `fullContentWidth`, limited to keep lines readable on a tablet. */
  contentWidth: number;
  fontSizes: FontSizes;
  pinnedFontSizes: FontSizes;
}

function mapFontSizes(getSize: (baseSize: number) => number): FontSizes {
  return Object.fromEntries(
    Object.entries(BASE_FONT_SIZES).map(([variant, size]) => [variant, Math.round(getSize(size))]),
  ) as FontSizes;
}

export function createTheme(options: ThemeOptions): Theme {
  const { paletteName, textScale, fontScale, isReduceMotionEnabled, viewport } = options;
  const sizeScale = Math.min(viewport.width, viewport.height) >= TABLET_MIN_SIDE ? TABLET_SCALE : 1;
  const isLandscape = viewport.width > viewport.height && viewport.width >= LANDSCAPE_MIN_WIDTH;
  const sideControlsWidth = Math.min(
    LANDSCAPE_CONTROLS_WIDTH * sizeScale,
    viewport.width / 2 - SPACING.medium,
  );
  const fullContentWidth =
    viewport.width - 2 * SPACING.gap - (isLandscape ? sideControlsWidth + SPACING.medium : 0);

  function scaleFontSize(baseSize: number): number {
    const growth = Math.max(0, fontScale - 1) * FONT_SCALE_GROWTH_DP;
    return (baseSize * TEXT_SCALE_FACTORS[textScale] + growth) * sizeScale;
  }

  return {
    colors: PALETTES[paletteName],
    isDark: paletteName === 'dark',
    isLandscape,
    isShortViewport: viewport.height < SHORT_VIEWPORT_HEIGHT,
    isReduceMotionEnabled,
    viewport,
    sizeScale,
    sideControlsWidth,
    fullContentWidth,
    contentWidth: Math.min(fullContentWidth, MAX_CONTENT_WIDTH),
    fontSizes: mapFontSizes(scaleFontSize),
    pinnedFontSizes: mapFontSizes(baseSize =>
      Math.min(scaleFontSize(baseSize), baseSize * MAX_PINNED_TEXT_GROWTH * sizeScale),
    ),
  };
}
