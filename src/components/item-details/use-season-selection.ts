import { useMemo, useState } from 'react';

import type { Episode, ItemDetails } from '@/lib/api/generated';
import { getInitialSeasonKey, getSeasonKey, type SeasonKey } from '@/lib/progress/seasons';

export interface SeasonSelection {
  /** Null for an item without episodes. */
  key: SeasonKey | null;
  episodes: Episode[];
  selectKey: (key: SeasonKey) => void;
}

/** Opens at the first unwatched season and stays there while its episodes are marked. */
export function useSeasonSelection(item: ItemDetails): SeasonSelection {
  const [key, setKey] = useState(() => getInitialSeasonKey(item));
  const episodes = useMemo(
    () => item.episodes.filter((episode) => getSeasonKey(episode) === key),
    [item.episodes, key],
  );
  // The episodes have only just loaded, or a refresh has removed the selected season.
  if (episodes.length === 0 && key !== getInitialSeasonKey(item)) setKey(getInitialSeasonKey(item));
  return { key, episodes, selectKey: setKey };
}
