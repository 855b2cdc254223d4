const DARK_PALETTE = {
  page: '#000000',
  panel: '#0d0d0d',
  control: '#1a1a1a',
  scrim: 'rgba(0, 0, 0, 0.6)',
  controlBorder: '#6e6e6e',
  panelBorder: '#2a2a2a',
  /** The unfilled part of a ring, bar or switch. */
  track: '#3a3a3a',

  text: '#ffffff',
  secondaryText: '#c7c7c7',
  disabledText: '#a6a6a6',
  accentText: '#2ed373',
  warningText: '#ffc247',
  errorText: '#ff8f8f',

  accent: '#2ed373',
  onAccent: '#000000',
  sos: '#b0121a',
  sosBorder: '#ff6b6b',
  onSos: '#ffffff',
};

export type Palette = typeof DARK_PALETTE;

export type ColorName = keyof Palette;

const LIGHT_PALETTE: Palette = {
  ...DARK_PALETTE,
  page: '#ffffff',
  panel: '#f7f7f7',
  control: '#ededed',
  controlBorder: '#5c5c5c',
  panelBorder: '#cfcfcf',
  track: '#cfcfcf',

  text: '#000000',
  secondaryText: '#363636',
  disabledText: '#4d4d4d',
  accentText: '#004d26',
  warningText: '#5c3a00',
  errorText: '#8a0c13',

  sosBorder: '#8a0c13',
};

/** Each `…Text` colour has at least 7:1 contrast on `page`, `panel` and `control`. */
export const PALETTES = { dark: DARK_PALETTE, light: LIGHT_PALETTE };
