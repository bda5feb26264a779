import {useContentWidth} from '@/hooks/useContentWidth';
import {GUTTER} from '@/utils/theme/tokens';

/** Returns the width inside a card. */
export function useChartWidth(): number {
  return useContentWidth() - 2 * GUTTER;
}
