import { useState, type ReactElement } from 'react';

import { ActionTile } from '@/components/ui/action-tile';
import type { Category, ItemDetails } from '@/lib/api/generated';

import { ViewingGroupSheet } from './viewing-group-sheet';

const ACCESSIBILITY_LABELS: Partial<Record<Category, string>> = {
  tv: 'Watch Together',
  movie: 'Watch Together',
  book: 'Read Together',
};

interface ViewingGroupTileProps {
  item: ItemDetails;
}

export function ViewingGroupTile({ item }: ViewingGroupTileProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const accessibilityLabel = ACCESSIBILITY_LABELS[item.category];
  if (!accessibilityLabel) return null;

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
