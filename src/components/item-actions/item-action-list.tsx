import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { FollowMenuRows } from '@/components/details/follow-controls';
import { CompletionDateRow } from '@/components/history/completion-date-row';
import { ItemActions } from '@/components/item-details/item-actions';
import { useFollow } from '@/components/items/use-follow';
import type { ActionTarget } from '@/components/items/use-item-actions';
import { RowGroupPlaceholder } from '@/components/ui/row-group-placeholder';
import { SettingsRow } from '@/components/ui/settings-row';
import { useItem } from '@/hooks/queries/use-item';
import { useMarkEpisodes } from '@/hooks/use-mark-episodes';
import type { ItemDetails, ItemSummary } from '@/lib/api/generated';
import { formatProgress } from '@/lib/format/progress';
import { formatEpisodeCode } from '@/lib/format/releases';

interface FollowRowProps {
  item: ItemSummary;
}

/** A follow needs only a summary, so it is offered while the details are unavailable. */
function FollowRow({ item }: FollowRowProps): ReactElement | null {
  const { isFollowed, setFollowed } = useFollow(item);
  if (isFollowed) return null;
  return (
    <SettingsRow icon="plus" label="Follow" trailing={null} onPress={() => setFollowed(true)} />
  );
}

interface NextEpisodeRowProps {
  item: ItemDetails;
  onMarked: () => void;
}

function NextEpisodeRow({ item, onMarked }: NextEpisodeRowProps): ReactElement | null {
  const markEpisodes = useMarkEpisodes(item);
  const { nextEpisode } = item.progress;
  if (!nextEpisode) return null;

  return (
    <SettingsRow
      icon="checkCircle"
      label={`Mark ${formatEpisodeCode(nextEpisode.season, nextEpisode.number)} as watched`}
      description={formatProgress(item.category, item.progress) ?? undefined}
      trailing={null}
      onPress={() => {
        markEpisodes([nextEpisode], true);
        onMarked();
      }}
    />
  );
}

interface ItemActionListProps {
  target: ActionTarget;
  onClose: () => void;
}

export function ItemActionList({ target, onClose }: ItemActionListProps): ReactElement {
  const { item, query } = useItem(target.id);

  if (!item) {
    return (
      <>
        <RowGroupPlaceholder query={query} errorTitle="Couldn’t load this title" />
        {'isFollowed' in target && <FollowRow item={target} />}
      </>
    );
  }
  return (
    <>
      <ItemActions item={item} />
      <View>
        <NextEpisodeRow item={item} onMarked={onClose} />
        <CompletionDateRow item={item} onSaved={onClose} />
        <FollowMenuRows target={item} onClose={onClose} />
      </View>
    </>
  );
}
