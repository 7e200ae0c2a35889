import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { Episode, ItemDetails } from '@/lib/api/generated';
import { applyToItem } from '@/lib/offline/item-overlay';
import { getItemQuery } from '@/lib/offline/queries';
import { getLocalTime, getUnwatchedEpisodesUpTo } from '@/lib/progress/episodes';

import { useNow } from '@/hooks/use-clock';
import { useTargetMutations } from '@/hooks/use-mutation-queue';
import { useSession } from '@/hooks/use-session';

export interface EarlierEpisodesOffer {
  show: ItemDetails;
  episodes: Episode[];
  close: () => void;
}

/** Returns the unmarked episodes before the one that the user last answered with Yes, if any. */
export function useEarlierEpisodesOffer(): EarlierEpisodesOffer | undefined {
  const { alertSync, client } = useSession();
  const prompt = useStore(alertSync.store, (state) => state.lastWatchedPrompt);
  const itemId = prompt?.itemId ?? '';
  const { data } = useQuery({
    ...getItemQuery(client, itemId),
    enabled: (query) => prompt !== null && query.state.data === undefined,
  });
  const mutations = useTargetMutations(itemId);
  const time = getLocalTime(useNow());

  const show = data && applyToItem(data, mutations, time);
  const watchedEpisode = show?.episodes.find(({ id }) => id === prompt?.episodeId);
  const episodes =
    show && watchedEpisode
      ? getUnwatchedEpisodesUpTo(show.episodes, watchedEpisode, time.today).filter(
          (episode) => episode !== watchedEpisode,
        )
      : [];

  const close = useCallback(
    () => void alertSync.store.setState({ lastWatchedPrompt: null }),
    [alertSync],
  );
  // Otherwise unmarking an old episode would bring the offer back weeks later.
  const isObsolete = show !== undefined && episodes.length === 0;
  useEffect(() => {
    if (isObsolete) close();
  }, [isObsolete, close]);

  return show && !isObsolete ? { show, episodes, close } : undefined;
}
