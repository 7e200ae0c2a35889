import type { UpNextEntry, UpNextEpisode, UpNextViewer } from '@/lib/api/generated';

/** The fields that an entry of a list shares with a candidate of the snapshot. */
export type UpNextItem = Omit<UpNextEntry, 'section' | 'absentMembers'>;

/** Counts what the viewer who is furthest behind has left. */
export function countRemaining({ releasedCount, viewers }: UpNextItem): number {
  return releasedCount - Math.min(...viewers.map(({ watchedCount }) => watchedCount));
}

/** Among shows, only a custom one has `latestRelease`, and it is marked as a whole. */
export function hasEpisodes({ item, latestRelease }: UpNextItem): boolean {
  return item.category === 'tv' && !latestRelease;
}

export function isHidden({ viewers }: UpNextItem): boolean {
  return viewers.every((viewer) => viewer.isHidden);
}

export function hasNewEpisode({ viewers }: UpNextItem): boolean {
  return viewers.every(({ wasCaughtUp }) => wasCaughtUp);
}

/** Undefined if nothing is left, or if a viewer has marked all that the response lists for them. */
export function findNextEpisode({
  releasedCount,
  episodes,
  viewers,
}: UpNextItem): UpNextEpisode | undefined {
  const indexes = viewers
    .filter(({ watchedCount }) => watchedCount < releasedCount)
    .map(({ unwatchedIndexes }) => unwatchedIndexes[0] ?? -1);
  return episodes[Math.min(...indexes)];
}

/** Returns the viewers who have seen less than another one, and the largest difference. */
export function getLag({ viewers }: UpNextItem): { viewers: UpNextViewer[]; count: number } {
  const counts = viewers.map(({ watchedCount }) => watchedCount);
  const maxCount = Math.max(...counts);
  return {
    viewers: viewers.filter(({ watchedCount }) => watchedCount < maxCount),
    count: maxCount - Math.min(...counts),
  };
}
