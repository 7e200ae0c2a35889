import { useHasLargeText, usePageWidth } from '@/hooks/use-layout';
import { SPACE } from '@/lib/theme/metrics';

const TILE_WIDTH = 112;
const LARGE_TEXT_TILE_WIDTH = 175;
const MIN_COLUMN_COUNT = 2;

/** Divides the page into the columns whose width is nearest to a tile's preferred one. */
export function useCoverGrid(): { columnCount: number; tileWidth: number } {
  const preferredWidth = useHasLargeText() ? LARGE_TEXT_TILE_WIDTH : TILE_WIDTH;
  const contentWidth = usePageWidth() - 2 * SPACE.lg;
  const columnCount = Math.max(
    Math.round(contentWidth / (preferredWidth + SPACE.sm)),
    MIN_COLUMN_COUNT,
  );
  return { columnCount, tileWidth: (contentWidth + SPACE.sm) / columnCount - SPACE.sm };
}
