import {useColorScheme} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS, type Palette} from '@/utils/theme/tokens';

/** For props that take a color value. A style uses the class of the same name. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
