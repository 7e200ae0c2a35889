import type { ItemDetails } from '@/lib/api/generated';
import { formatCount } from '@/lib/format/text';

import { listSeasonEpisodes, listSeasonKeys } from './seasons';

export interface Completion {
  title: string;
  detail: string;
}

/** Describes the item or the last season that is finished in `after` and was not in `before`. */
export function findCompletion(before: ItemDetails, after: ItemDetails): Completion | null {
  if (after.progress.isFinished && !before.progress.isFinished) {
    return {
      title: after.category === 'event' ? 'You were there' : 'Finished',
      detail: after.title,
    };
  }

  for (const key of listSeasonKeys(after).reverse()) {
    const episodes = listSeasonEpisodes(after, key);
    const wasUnfinished = listSeasonEpisodes(before, key).some(({ isDone }) => !isDone);
    const isFinished = episodes.length > 0 && episodes.every(({ isDone }) => isDone);
    if (key !== 'specials' && wasUnfinished && isFinished) {
      const detail = `${formatCount(episodes.length, 'episode')} watched`;
      return { title: `Season ${key} complete`, detail };
    }
  }
  return null;
}
