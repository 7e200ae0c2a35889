import type { ReactElement, ReactNode } from 'react';

import { DetailsHero } from '@/components/details/details-hero';
import { useIsCompactHero } from '@/components/details/use-hero-metrics';
import { Cover } from '@/components/ui/cover';
import type { ItemLabel } from '@/lib/api/generated';

export const HERO_COVER_WIDTH = 100;
const COMPACT_COVER_WIDTH = 84;
const SQUARE_COVER_SCALE = 1.35;

interface ItemHeroProps {
  item: Pick<ItemLabel, 'category' | 'title' | 'coverUrl'>;
  /** The lines below the title. */
  children?: ReactNode;
  chips?: ReactNode;
}

export function ItemHero({ item, children, chips }: ItemHeroProps): ReactElement {
  const posterWidth = useIsCompactHero() ? COMPACT_COVER_WIDTH : HERO_COVER_WIDTH;
  const coverWidth = item.category === 'music' ? posterWidth * SQUARE_COVER_SCALE : posterWidth;

  return (
    <DetailsHero
      artwork={<Cover url={item.coverUrl} category={item.category} width={coverWidth} />}
      title={item.title}
      chips={chips}
    >
      {children}
    </DetailsHero>
  );
}
