import type { ReactElement } from 'react';

import { CountdownTile } from '@/components/countdown/countdown-tile';
import { RecommendTile } from '@/components/recommendations/recommend-tile';
import { ActionTile, ActionTileRow } from '@/components/ui/action-tile';
import { ViewingGroupTile } from '@/components/viewing-groups/viewing-group-tile';
import { useEnqueue } from '@/hooks/use-mutation-queue';
import type { Category, ItemDetails } from '@/lib/api/generated';
import { playConfirmationHaptic } from '@/lib/haptics';
import { getMutationTarget } from '@/lib/offline/mutations';

const GROUP_CATEGORIES: readonly Category[] = ['tv', 'movie', 'book'];

interface ItemActionTilesProps {
  item: ItemDetails;
}

export function ItemActionTiles({ item }: ItemActionTilesProps): ReactElement {
  const enqueue = useEnqueue();
  const { isLoved } = item.progress;

  const toggleLove = (): void => {
    enqueue({ kind: 'love', ...getMutationTarget(item), isLoved: !isLoved });
    playConfirmationHaptic();
  };

  return (
    <ActionTileRow>
      <ActionTile
        icon="heart"
        label={isLoved ? 'Loved' : 'Love'}
        isSelected={isLoved}
        onPress={toggleLove}
      />
      <RecommendTile item={item} />
      {GROUP_CATEGORIES.includes(item.category) && <ViewingGroupTile item={item} />}
      <CountdownTile item={item} />
    </ActionTileRow>
  );
}
