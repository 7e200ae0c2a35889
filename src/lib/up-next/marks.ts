import type { UpNextViewer } from '@/lib/api/generated';

import type { UpNextItem } from './progress';

export interface UpNextResource {
  userId: string;
  item: UpNextItem;
}

interface Mark {
  isDone: boolean;
  isPersonal?: boolean;
  userIds?: string[];
}

export function updateViewers(
  { userId, item }: UpNextResource,
  viewerIds: string[],
  update: (viewer: UpNextViewer) => Partial<UpNextViewer>,
): UpNextResource {
  const viewers = item.viewers.map((viewer) =>
    viewerIds.includes(viewer.id) ? { ...viewer, ...update(viewer) } : viewer,
  );
  return { userId, item: { ...item, viewers } };
}

function getMarkedIds({ userId, item }: UpNextResource, { userIds, isPersonal }: Mark): string[] {
  return userIds ?? [userId, ...(isPersonal ? [] : item.coViewers.map(({ id }) => id))];
}

export function applyItemMark(resource: UpNextResource, mark: Mark): UpNextResource {
  return updateViewers(resource, getMarkedIds(resource, mark), () => ({
    watchedCount: Number(mark.isDone),
    isHidden: false,
  }));
}

/** An episode after a viewer's last listed one may be unwatched already, unless all are listed. */
function addUnwatchedIndexes(item: UpNextItem, viewer: UpNextViewer, indexes: number[]): number[] {
  const { watchedCount, unwatchedIndexes } = viewer;
  const isFullyListed = watchedCount + unwatchedIndexes.length === item.releasedCount;
  const maxIndex = isFullyListed ? Infinity : Math.max(...unwatchedIndexes);
  return [...new Set([...unwatchedIndexes, ...indexes.filter((index) => index <= maxIndex)])].sort(
    (left, right) => left - right,
  );
}

/** A mark on an episode that `resource` does not list takes effect with the next response. */
export function applyEpisodeMarks(
  resource: UpNextResource,
  mark: Mark & { episodeIds: string[]; seasons?: number[] },
): UpNextResource {
  const { item } = resource;
  const indexes = item.episodes.flatMap(({ id, season }, index) =>
    mark.episodeIds.includes(id) || mark.seasons?.includes(season) ? index : [],
  );
  return updateViewers(resource, getMarkedIds(resource, mark), (viewer) => {
    const unwatchedIndexes = mark.isDone
      ? viewer.unwatchedIndexes.filter((index) => !indexes.includes(index))
      : addUnwatchedIndexes(item, viewer, indexes);
    const watchedCount =
      viewer.watchedCount + viewer.unwatchedIndexes.length - unwatchedIndexes.length;
    return {
      watchedCount,
      unwatchedIndexes,
      wasCaughtUp: watchedCount === item.releasedCount,
      isHidden: false,
    };
  });
}
