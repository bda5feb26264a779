import Ionicons from '@expo/vector-icons/Ionicons';
import {loadAsync} from 'expo-font';
import {FONT_FAMILIES} from '@/utils/theme/tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    [FONT_FAMILIES.normal]: require('@/assets/fonts/Figtree-Regular.ttf'),
    [FONT_FAMILIES.semibold]: require('@/assets/fonts/Figtree-SemiBold.ttf'),
    [FONT_FAMILIES.extrabold]: require('@/assets/fonts/Figtree-ExtraBold.ttf'),
  });
}
