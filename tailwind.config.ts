import type {Config} from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import {DARK_COLORS, FONT_FAMILIES, FONT_SIZES, LIGHT_COLORS, RADII, type Palette} from './utils/theme/tokens';

function toCssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--color-${name}`, value]));
}

const paletteColors = Object.fromEntries(Object.keys(LIGHT_COLORS).map((name) => [name, `var(--color-${name})`]));

export default {
  content: ['./{components,routes,dev}/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's type declaration is not a module.
  presets: [require('nativewind/preset')],
  // With the default 'media', NativeWind throws at load in a browser. The colors follow the device either way.
  darkMode: 'class',
  // font-normal, font-semibold and font-extrabold select a font family in place of a weight.
  corePlugins: {fontWeight: false},
  theme: {
    colors: {...paletteColors, transparent: 'transparent'},
    fontFamily: FONT_FAMILIES,
    fontSize: toPixels(FONT_SIZES),
    extend: {borderRadius: toPixels(RADII)},
  },
  plugins: [
    plugin(({addBase}) =>
      addBase({
        ':root': toCssVariables(LIGHT_COLORS),
        '@media (prefers-color-scheme: dark)': {':root': toCssVariables(DARK_COLORS)},
      }),
    ),
  ],
} satisfies Config;

function toPixels(sizes: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, `${size}px`]));
}
