import {useWindowDimensions} from 'react-native';
import {GUTTER, MAX_SCREEN_WIDTH} from '@/utils/theme/tokens';

/** Returns the width between the screen margins. Unlike `onLayout`, it is known in the first render. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_SCREEN_WIDTH) - 2 * GUTTER;
}
