import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import {LIGHT_COLORS, WHITE} from './tokens';

extend([a11yPlugin]);

// A higher minimum on a light background would turn yellow into brown. Every mark also has a text label.
const MIN_CONTRAST_ON_LIGHT = 1.5;
const MIN_CONTRAST_ON_DARK = 2.5;
const LIGHTNESS_STEP = 0.02;

/** Shifts the lightness of `color` until a chart mark in it stands out from `backgroundColor`. */
export function getMarkColor(color: string, backgroundColor: string): string {
  const isBackgroundDark = colord(backgroundColor).isDark();
  const minContrast = isBackgroundDark ? MIN_CONTRAST_ON_DARK : MIN_CONTRAST_ON_LIGHT;
  let markColor = colord(color);
  while (markColor.contrast(backgroundColor) < minContrast) {
    markColor = isBackgroundDark ? markColor.lighten(LIGHTNESS_STEP) : markColor.darken(LIGHTNESS_STEP);
  }
  return markColor.toHex().toUpperCase();
}

/** Returns the dark or the white text color, whichever has the higher contrast on `backgroundColor`. */
export function getTextColorOn(backgroundColor: string): string {
  const background = colord(backgroundColor);
  return background.contrast(LIGHT_COLORS.text) >= background.contrast(WHITE) ? LIGHT_COLORS.text : WHITE;
}
