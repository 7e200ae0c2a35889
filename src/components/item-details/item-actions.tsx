import type { ReactElement } from 'react';

import { CountdownTile } from '@/components/countdown/countdown-tile';
import { DetailsAction, DetailsActionRow } from '@/components/details/details-action';
import { RecommendTile } from '@/components/recommendations/recommend-tile';
import { ViewingGroupTile } from '@/components/viewing-groups/viewing-group-tile';
import { useNow, useToday } from '@/hooks/use-clock';
import { useMarkItem } from '@/hooks/use-mark-item';
import { useEnqueueWithUndo } from '@/hooks/use-mutation-queue';
import type { Category, ItemDetails } from '@/lib/api/generated';
import { isAwaited } from '@/lib/countdown/countdown';
import { FINISHED_LABELS } from '@/lib/format/progress';
import { playConfirmationHaptic } from '@/lib/haptics';
import { getMutationTarget } from '@/lib/offline/mutations';

const GROUP_CATEGORIES: readonly Category[] = ['tv', 'movie', 'book'];

/** A catalog show is finished through its episodes instead. */
function isFinishable(item: ItemDetails, today: string): boolean {
  if (item.customItem) return true;
  // Offline, the cached status can be older than the release.
  const date = (item.latestRelease ?? item.nextRelease)?.date;
  const isReleased = item.status !== 'coming_soon' || (date ? date <= today : false);
  return item.category !== 'tv' && (isReleased || item.progress.isFinished);
}

interface ItemActionsProps {
  item: ItemDetails;
}

function FinishedAction({ item }: ItemActionsProps): ReactElement {
  const markItem = useMarkItem(item);
  const { isFinished } = item.progress;
  const label = FINISHED_LABELS[item.category];

  return (
    <DetailsAction
      role="checkbox"
      icon="checkCircle"
      label={isFinished ? label : `${label}?`}
      accessibilityLabel={isFinished ? label : `Mark as ${label.toLowerCase()}`}
      isSelected={isFinished}
      onPress={() => markItem(!isFinished)}
    />
  );
}

export function ItemActions({ item }: ItemActionsProps): ReactElement {
  const enqueueWithUndo = useEnqueueWithUndo();
  const now = useNow();
  const today = useToday();
  const { isLoved } = item.progress;

  const toggleLove = (): void => {
    const isQueued = enqueueWithUndo(
      { kind: 'love', ...getMutationTarget(item), isLoved: !isLoved },
      `${isLoved ? 'Removed your love for' : 'You loved'} ${item.title}`,
    );
    if (isQueued) playConfirmationHaptic();
  };

  return (
    <DetailsActionRow>
      {isFinishable(item, today) && <FinishedAction item={item} />}
      <DetailsAction
        icon="heart"
        label={isLoved ? 'Loved' : 'Love'}
        isSelected={isLoved}
        onPress={toggleLove}
      />
      {!item.customItem && <RecommendTile item={item} />}
      {!item.customItem && GROUP_CATEGORIES.includes(item.category) && (
        <ViewingGroupTile item={item} />
      )}
      {isAwaited(item, now) && <CountdownTile item={item} />}
    </DetailsActionRow>
  );
}
