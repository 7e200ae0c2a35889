import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColumnWidth, useHasLargeText, useIsWide } from '@/hooks/use-layout';
import { REGULAR_MIN_WIDTH, SIZE, SPACE } from '@/lib/theme/metrics';

export const HEADER_BAR_HEIGHT = 58;
/** How far the cover or portrait reaches into the backdrop. */
export const HERO_OVERLAP = 58;
const BACKDROP_WIDTH_RATIO = 0.66;
const BACKDROP_MAX_HEIGHT_RATIO = 0.4;
const WIDE_COLLAPSE_OFFSET = 70;

interface HeroMetrics {
  /** The height of `FloatingHeader`, the status bar included. */
  headerHeight: number;
  backdropHeight: number;
  /** The distance from the top of the page to `DetailsHero`. */
  heroTop: number;
  /** The scroll offset at which the header has replaced the backdrop. */
  collapseOffset: number;
}

export function useHeroMetrics(): HeroMetrics {
  const { width, height } = useWindowDimensions();
  const headerHeight = Math.max(useSafeAreaInsets().top, SPACE.sm) + HEADER_BAR_HEIGHT;
  const preferredHeight = Math.min(
    width * BACKDROP_WIDTH_RATIO,
    height * BACKDROP_MAX_HEIGHT_RATIO,
  );
  const heroTop = Math.max(Math.round(preferredHeight) - HERO_OVERLAP, headerHeight + SIZE.sm);
  return {
    headerHeight,
    backdropHeight: heroTop + HERO_OVERLAP,
    heroTop,
    collapseOffset: useIsWide() ? WIDE_COLLAPSE_OFFSET : heroTop - headerHeight,
  };
}

/** Returns true if the hero's text has little room beside its artwork. Large text is below it. */
export function useIsCompactHero(): boolean {
  const { fontScale } = useWindowDimensions();
  const columnWidth = useColumnWidth();
  return !useHasLargeText() && columnWidth / fontScale < REGULAR_MIN_WIDTH;
}
