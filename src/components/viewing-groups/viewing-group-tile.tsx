import { useState, type ReactElement } from 'react';

import { DetailsAction } from '@/components/details/details-action';
import type { ItemDetails, Person } from '@/lib/api/generated';
import { formatNames } from '@/lib/format/viewing-groups';

import { ViewingGroupSheet } from './viewing-group-sheet';

function formatLabel(coViewers: Person[]): string {
  if (coViewers.length === 0) return 'Together';
  return coViewers.length === 1
    ? `With ${formatNames(coViewers)}`
    : `${coViewers.length + 1} together`;
}

interface ViewingGroupTileProps {
  item: ItemDetails;
}

export function ViewingGroupTile({ item }: ViewingGroupTileProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const accessibilityLabel = item.category === 'book' ? 'Read Together' : 'Watch Together';

  return (
    <>
      <DetailsAction
        icon="users"
        isSelected={item.coViewers.length > 0}
        label={formatLabel(item.coViewers)}
        accessibilityLabel={accessibilityLabel}
        onPress={() => setIsOpen(true)}
      />
      <ViewingGroupSheet
        item={item}
        isPrivate={item.isPrivate}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
