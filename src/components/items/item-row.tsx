import type { ReactElement } from 'react';

import { Cover } from '@/components/ui/cover';
import { RowCard, type RowCardProps } from '@/components/ui/row-card';

import { useItemActions, type ActionTarget } from './use-item-actions';

interface ItemRowProps extends Omit<RowCardProps, 'title' | 'leading' | 'onLongPress'> {
  item: ActionTarget;
  coverWidth?: number;
}

export function ItemRow({ item, coverWidth, ...cardProps }: ItemRowProps): ReactElement {
  const openActions = useItemActions(item);

  return (
    <RowCard
      title={item.title}
      leading={<Cover url={item.coverUrl} category={item.category} width={coverWidth} />}
      onLongPress={openActions}
      {...cardProps}
    />
  );
}
