import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { ItemDetails } from '@/lib/api/generated';
import { applyToItem } from '@/lib/offline/item-overlay';
import { findPartialDetails } from '@/lib/offline/item-preview';
import { getItemQuery } from '@/lib/offline/queries';
import { getLocalTime } from '@/lib/progress/episodes';
import { advanceSchedule } from '@/lib/progress/schedule';

import { useNow } from '@/hooks/use-clock';
import { useTargetMutations } from '@/hooks/use-mutation-queue';
import { useSession } from '@/hooks/use-session';

export type ItemQuery = UseQueryResult<ItemDetails>;

export interface ItemResult {
  /** Includes the queued mutations. Until `query` has data, it is built from the My List row. */
  item: ItemDetails | undefined;
  query: ItemQuery;
}

/** Each fetch includes the episodes of `season`. A change of `season` does not start one. */
export function useItem(itemId: string, season?: number): ItemResult {
  const { client, queryClient } = useSession();
  const mutations = useTargetMutations(itemId);
  const now = useNow();
  const selectCurrentItem = useCallback(
    (item: ItemDetails) => {
      const time = getLocalTime(now);
      return advanceSchedule(applyToItem(item, mutations, time), time.today, item.episodes);
    },
    [mutations, now],
  );
  // `select` shares structure with its previous result, so unchanged episodes keep their identity.
  const query = useQuery({ ...getItemQuery(client, itemId, season), select: selectCurrentItem });

  const item = useMemo(() => {
    if (query.data) return query.data;
    const partialDetails = findPartialDetails(queryClient, itemId, mutations);
    return partialDetails && selectCurrentItem(partialDetails);
  }, [query.data, queryClient, itemId, mutations, selectCurrentItem]);
  return { item, query };
}
