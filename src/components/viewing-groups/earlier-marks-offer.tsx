import { View, type ViewProps } from '@tamagui/core';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useEarlierMarks } from '@/hooks/queries/use-viewing-groups';
import { useEnqueueWithUndo } from '@/hooks/use-mutation-queue';
import type { ItemLabel } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { formatCount } from '@/lib/format/text';
import { formatEarlierMarks } from '@/lib/format/viewing-groups';

interface EarlierMarksOfferProps extends ViewProps {
  item: ItemLabel;
  coViewerIds: string[];
}

/** Offers to mark, for the user only, what their co-viewers had watched before joining. */
export function EarlierMarksOffer({
  item,
  coViewerIds,
  ...viewProps
}: EarlierMarksOfferProps): ReactElement | null {
  const { data: marks } = useEarlierMarks(item.id, coViewerIds);
  const enqueueWithUndo = useEnqueueWithUndo();
  const queryClient = useQueryClient();
  if (!marks || marks.coViewers.length === 0) return null;

  const isShow = item.category === 'tv';
  const { episodeIds } = marks;

  function copyMarks(): void {
    const fields = { targetId: item.id, title: item.title, isDone: true, isPersonal: true };
    enqueueWithUndo(
      isShow ? { ...fields, kind: 'episode_marks', episodeIds } : { ...fields, kind: 'item_mark' },
      `${isShow ? formatCount(episodeIds.length, 'episode') : item.title} marked as watched`,
    );
    queryClient.setQueriesData(
      { queryKey: [...QUERY_KEYS.earlierMarks, item.id] },
      { coViewers: [], episodeIds: [] },
    );
  }

  return (
    <View {...viewProps}>
      <Banner
        icon="users"
        title={formatEarlierMarks(marks, item.title)}
        action={{ label: 'Mark for me', onPress: copyMarks }}
      />
    </View>
  );
}
