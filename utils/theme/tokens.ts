export const LIGHT_COLORS = {
  background: '#F7F6F7',
  card: '#FFFFFF',
  field: '#EFEDF0',
  border: '#E6E3E8',
  text: '#1E1B20',
  textMuted: '#68646C',
  primary: '#D4144A',
  primaryMuted: '#FEF0F3',
  onPrimary: '#FFFFFF',
  error: '#B42318',
  success: '#11753F',
  /** The hairline around a performer's color. */
  outline: '#1E1B2033',
  /** The thumb of a segmented control. */
  thumb: '#FFFFFF',
  /** The track of a switch that is off, and the handle of a sheet. */
  track: '#CFCBD3',
  toast: '#1E1B20',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorName, string>;

export const DARK_COLORS: Palette = {
  background: '#131215',
  card: '#201E22',
  field: '#2E2B31',
  border: '#35323A',
  text: '#F5F3F6',
  textMuted: '#A8A3AD',
  primary: '#FF7094',
  primaryMuted: '#3A1C26',
  onPrimary: '#24060F',
  error: '#FF8A7A',
  success: '#5FD693',
  outline: '#F5F3F659',
  thumb: '#49454E',
  track: '#55505B',
  toast: '#38343C',
};

export const WHITE = '#FFFFFF';

// One family per weight: Android replaces a runtime-loaded font with the system font at a fontWeight of 700 or more.
export const FONT_FAMILIES = {normal: 'Figtree-Regular', semibold: 'Figtree-SemiBold', extrabold: 'Figtree-ExtraBold'};
export const FONT_SIZES = {count: 56, total: 48, title: 30, heading: 20, body: 16, caption: 13, chart: 11};
export const RADII = {card: 18, button: 14, field: 12, sheet: 24};

/** The screen margin and the card padding. */
export const GUTTER = 16;
/** The content stays this wide, centered, on an unfolded phone. */
export const MAX_SCREEN_WIDTH = 520;
export const TAB_BAR_HEIGHT = 54;
export const ANIMATION_DURATION_MS = 200;
