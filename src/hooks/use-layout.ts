import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TWO_COLUMN_MAX_WIDTH, WIDE_MIN_WIDTH } from '@/lib/theme/metrics';

const LARGE_TEXT_MIN_FONT_SCALE = 1.4;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_MIN_WIDTH;
}

/** Returns the width of a wide `Screen`, with its gutters. */
export function usePageWidth(): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return Math.min(width - insets.left - insets.right, TWO_COLUMN_MAX_WIDTH);
}

/** Returns the width of one column, with its gutters, on a page that has two on a wide screen. */
export function useColumnWidth(): number {
  const pageWidth = usePageWidth();
  return useIsWide() ? pageWidth / 2 : pageWidth;
}

/** Returns true when the system font scale is large enough that side-by-side text must stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_FONT_SCALE;
}
