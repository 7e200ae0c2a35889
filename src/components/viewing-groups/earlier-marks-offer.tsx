import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'tamagui';

import { Banner } from '@/components/ui/banner';
import { useEarlierMarks } from '@/hooks/queries/use-viewing-groups';
import { useEnqueueWithUndo } from '@/hooks/use-mutation-queue';
import type { ItemLabel } from '@/lib/api/generated';
import { formatCount } from '@/lib/format/text';
import { formatEarlierMarks } from '@/lib/format/viewing-groups';

interface EarlierMarksOfferProps extends ViewProps {
  item: ItemLabel;
  coViewerIds: string[];
  /** The episodes that the user has marked on this screen, which the offer leaves out. */
  watchedEpisodeIds?: string[];
}

/** Offers to mark, for the user only, what their co-viewers had watched before joining. */
export function EarlierMarksOffer({
  item,
  coViewerIds,
  watchedEpisodeIds,
  ...viewProps
}: EarlierMarksOfferProps): ReactElement | null {
  const { data: marks } = useEarlierMarks(item.id, coViewerIds);
  const enqueueWithUndo = useEnqueueWithUndo();
  const [isAccepted, setIsAccepted] = useState(false);
  if (!marks || marks.coViewers.length === 0 || isAccepted) return null;

  const isShow = item.category === 'tv';
  const watchedIds = new Set(watchedEpisodeIds);
  const episodeIds = marks.episodeIds.filter((id) => !watchedIds.has(id));
  if (isShow && episodeIds.length === 0) return null;

  function copyMarks(): void {
    const fields = { targetId: item.id, title: item.title, isDone: true, isPersonal: true };
    enqueueWithUndo(
      isShow ? { ...fields, kind: 'episode_marks', episodeIds } : { ...fields, kind: 'item_mark' },
      `${isShow ? formatCount(episodeIds.length, 'episode') : item.title} marked as watched`,
    );
    setIsAccepted(true);
  }

  return (
    <View {...viewProps}>
      <Banner
        icon="users"
        title={formatEarlierMarks({ ...marks, episodeIds })}
        action={{ label: 'So have I', onPress: copyMarks }}
      />
    </View>
  );
}
