import { useEffect, useState } from 'react';

import { useItem, type ItemResult } from '@/hooks/queries/use-item';
import type { Episode, OmittedSeason } from '@/lib/api/generated';
import {
  getInitialSeasonKey,
  listSeasonEpisodes,
  listSeasonKeys,
  type SeasonKey,
} from '@/lib/progress/seasons';

export interface SeasonSelection {
  /** Null for an item without episodes. */
  key: SeasonKey | null;
  episodes: Episode[];
  /** Stands in for `episodes` until they have loaded. */
  omittedSeason: OmittedSeason | undefined;
  setKey: (key: SeasonKey) => void;
}

/**
 * Loads an item with the episodes of the selected season. The selection starts at the first
 * unwatched season and stays there while its episodes are marked.
 */
export function useItemWithSeason(itemId: string): ItemResult & { season: SeasonSelection } {
  const [key, setKey] = useState<SeasonKey | null>(null);
  const { item, query } = useItem(itemId, typeof key === 'number' ? key : undefined);
  // The episodes have only just loaded, or a refresh has removed the selected season.
  if (item && (key === null || !listSeasonKeys(item).includes(key))) {
    const initialKey = getInitialSeasonKey(item);
    if (key !== initialKey) setKey(initialKey);
  }

  const omittedSeason = item?.omittedSeasons.find(({ season }) => season === key);
  const missingSeason = omittedSeason?.season;
  const { refetch } = query;
  useEffect(() => {
    if (missingSeason !== undefined) void refetch();
  }, [missingSeason, refetch]);

  const episodes = item ? listSeasonEpisodes(item, key) : [];
  return { item, query, season: { key, episodes, omittedSeason, setKey } };
}
