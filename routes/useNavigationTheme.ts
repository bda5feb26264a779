import {DefaultTheme, type Theme} from '@react-navigation/native';
import {usePalette} from '@/hooks/usePalette';
import {DARK_COLORS} from '@/utils/theme/tokens';

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return {...DefaultTheme, dark: palette === DARK_COLORS, colors: {...palette, notification: palette.primary}};
}
