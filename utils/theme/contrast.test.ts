import {colord} from 'colord';
import {getMarkColor, getTextColorOn} from './contrast';
import {PERFORMER_COLORS} from './performerColors';
import {SHARE_THEMES} from './shareThemes';
import {DARK_COLORS, LIGHT_COLORS} from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

test.each([
  ['#FFFFFF', LIGHT_COLORS.card, 1.5],
  ['#26232A', DARK_COLORS.card, 2.5],
])('shifts the mark color %s until it stands out from the card %s', (color, cardColor, minContrast) => {
  expect(colord(getMarkColor(color, cardColor)).contrast(cardColor)).toBeGreaterThanOrEqual(minContrast);
});

test('keeps a mark color that already stands out', () => {
  expect(getMarkColor('#FF6FA5', LIGHT_COLORS.card)).toBe('#FF6FA5');
});

test.each(PERFORMER_COLORS)('selects readable text on $name', ({hex}) => {
  expect(colord(getTextColorOn(hex)).contrast(hex)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s palette', (_name, palette) => {
  test.each(['text', 'textMuted', 'primary', 'error'])('%s is readable on every surface', (colorName) => {
    const contrasts = [palette.background, palette.card, palette.field, palette.primaryMuted].map((surface) =>
      colord(palette[colorName]).contrast(surface),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(Object.entries(SHARE_THEMES))(
  'text is readable across the gradient of the %s theme',
  (_name, {text, gradient}) => {
    expect(Math.min(...gradient.map((color) => colord(text).contrast(color)))).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
