import { useWindowDimensions } from 'react-native';

import { WIDE_MIN_WIDTH } from '@/lib/theme/metrics';

const LARGE_TEXT_MIN_FONT_SCALE = 1.4;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_MIN_WIDTH;
}

/** Returns true when the system font scale is large enough that side-by-side text must stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_FONT_SCALE;
}
