import type {ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER} from '@/utils/theme/tokens';

/** Returns the padding of scrolling content that has no tab bar between it and the home indicator. */
export function useStackContentStyle(): ViewStyle {
  return {paddingHorizontal: GUTTER, paddingBottom: useSafeAreaInsets().bottom + GUTTER};
}
