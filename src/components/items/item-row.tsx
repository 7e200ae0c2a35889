import type { ReactElement } from 'react';

import { Cover } from '@/components/ui/cover';
import { RowCard, type RowCardProps } from '@/components/ui/row-card';
import type { ItemSummary } from '@/lib/api/generated';

export type ItemArtwork = Pick<ItemSummary, 'title' | 'category' | 'coverUrl'>;

interface ItemRowProps extends Omit<RowCardProps, 'title' | 'leading'> {
  item: ItemArtwork;
}

export function ItemRow({ item, ...cardProps }: ItemRowProps): ReactElement {
  return (
    <RowCard
      title={item.title}
      leading={<Cover url={item.coverUrl} category={item.category} />}
      {...cardProps}
    />
  );
}
