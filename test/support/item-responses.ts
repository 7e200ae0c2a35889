import type { ItemDetails } from '@/lib/api/generated';

import type { Responses } from './api-stub';
import { createProgress } from './factories/catalog';
import { createListEntry, createMyListPage } from './factories/lists';

/**
 * Returns the responses of the Title page and My List for `initialItems`. They store each follow,
 * mark and love as it is sent, so that a refetch does not revert it.
 */
export function createItemResponses(initialItems: ItemDetails[]): Responses {
  const itemsById = new Map(initialItems.map((item) => [item.id, item]));

  function createWriteHandler(getFields: (item: ItemDetails, body) => Partial<ItemDetails>) {
    return ({ params: { id }, body }) => {
      const item = itemsById.get(id);
      itemsById.set(id, { ...item, ...getFields(item, body) });
    };
  }

  return {
    ...Object.fromEntries(
      initialItems.map(({ id }) => [`GET /items/${id}`, () => itemsById.get(id)]),
    ),
    'GET /my-list': ({ query }) => {
      const followedItems = [...itemsById.values()].filter((item) => item.isFollowed);
      const page = createMyListPage(followedItems.map((item) => createListEntry(item)));
      return {
        ...page,
        entries: page.entries.filter(({ item }) => item.category === query.category),
      };
    },
    'PUT /follows/item/{id}': createWriteHandler((_item, { isFollowed }) => ({ isFollowed })),
    'PATCH /follows/item/{id}': createWriteHandler((item, body) => ({
      isMuted: body.isMuted ?? item.isMuted,
      alertMode: body.alertMode ?? item.alertMode,
      isPrivate: body.isPrivate ?? item.isPrivate,
    })),
    'PUT /items/{id}/episode-marks': createWriteHandler((item, { episodeIds, isDone }) => {
      const episodes = item.episodes.map((episode) =>
        episodeIds.includes(episode.id) ? { ...episode, isDone } : episode,
      );
      return { episodes, progress: createProgress(episodes, { isLoved: item.progress.isLoved }) };
    }),
    'PUT /items/{id}/mark': createWriteHandler(({ progress }, { isDone }) => ({
      progress: { ...progress, isFinished: isDone },
    })),
    'PUT /items/{id}/love': createWriteHandler(({ progress }, { isLoved }) => ({
      progress: { ...progress, isLoved },
    })),
  };
}
