import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { DetailsHero } from '@/components/details/details-hero';
import { Cover } from '@/components/ui/cover';
import { useColumnWidth, useHasLargeText } from '@/hooks/use-layout';
import type { ItemLabel } from '@/lib/api/generated';

export const HERO_COVER_WIDTH = 100;
const COMPACT_COVER_WIDTH = 84;
const SQUARE_COVER_SCALE = 1.35;
const REGULAR_MIN_COLUMN_WIDTH = 360;
const LARGE_TITLE_MAX_LENGTH = 30;

interface ItemHeroProps {
  item: Pick<ItemLabel, 'category' | 'title' | 'coverUrl'>;
  /** The lines below the title. */
  children?: ReactNode;
  chips?: ReactNode;
}

export function ItemHero({ item, children, chips }: ItemHeroProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnWidth = useColumnWidth();
  // Large text is below the cover, where it has the whole column.
  const isCompact = !useHasLargeText() && columnWidth / fontScale < REGULAR_MIN_COLUMN_WIDTH;
  const posterWidth = isCompact ? COMPACT_COVER_WIDTH : HERO_COVER_WIDTH;
  const coverWidth = item.category === 'music' ? posterWidth * SQUARE_COVER_SCALE : posterWidth;

  return (
    <DetailsHero
      artwork={<Cover url={item.coverUrl} category={item.category} width={coverWidth} />}
      title={item.title}
      hasLargeTitle={!isCompact && item.title.length <= LARGE_TITLE_MAX_LENGTH}
      chips={chips}
    >
      {children}
    </DetailsHero>
  );
}
