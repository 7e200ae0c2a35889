import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { DetailsHero } from '@/components/details/details-hero';
import { CategoryBadge } from '@/components/items/category-badge';
import type { ItemArtwork } from '@/components/items/item-row';
import { Cover } from '@/components/ui/cover';
import { useColumnWidth, useHasLargeText } from '@/hooks/use-layout';

export const HERO_COVER_WIDTH = 124;
const COMPACT_COVER_WIDTH = 96;
const REGULAR_MIN_COLUMN_WIDTH = 360;
const LARGE_TITLE_MAX_LENGTH = 36;

interface ItemHeroProps {
  item: ItemArtwork;
  /** Rendered after the category badge. */
  chips?: ReactNode;
  /** The lines below the title. */
  children?: ReactNode;
}

export function ItemHero({ item, chips, children }: ItemHeroProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnWidth = useColumnWidth();
  // Large text is below the cover, where it has the whole column.
  const isCompact = !useHasLargeText() && columnWidth / fontScale < REGULAR_MIN_COLUMN_WIDTH;
  const coverWidth = isCompact ? COMPACT_COVER_WIDTH : HERO_COVER_WIDTH;

  return (
    <DetailsHero
      artwork={<Cover url={item.coverUrl} category={item.category} width={coverWidth} />}
      alignment="flex-end"
      chips={
        <>
          <CategoryBadge category={item.category} />
          {chips}
        </>
      }
      title={item.title}
      hasLargeTitle={!isCompact && item.title.length <= LARGE_TITLE_MAX_LENGTH}
    >
      {children}
    </DetailsHero>
  );
}
