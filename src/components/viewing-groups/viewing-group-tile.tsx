import { useState, type ReactElement } from 'react';

import { ActionTile } from '@/components/ui/action-tile';
import type { ItemDetails } from '@/lib/api/generated';

import { ViewingGroupSheet } from './viewing-group-sheet';

interface ViewingGroupTileProps {
  item: ItemDetails;
}

export function ViewingGroupTile({ item }: ViewingGroupTileProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const accessibilityLabel = item.category === 'book' ? 'Read Together' : 'Watch Together';

  return (
    <>
      <ActionTile
        icon="users"
        iconColor={item.coViewers.length > 0 ? 'accent' : 'textMuted'}
        label="Together"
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
