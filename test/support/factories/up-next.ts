import type {
  ItemDetails,
  Person,
  UpNextCandidate,
  UpNextEntry,
  UpNextPage,
} from '@/lib/api/generated';
import { isRegularEpisode } from '@/lib/progress/episodes';

/** The result serves as an entry and as a candidate. Each viewer has watched the first episodes. */
export function createUpNextItem(
  item: ItemDetails,
  progress: [viewer: Person, watchedCount: number][],
  fields: Partial<UpNextEntry & UpNextCandidate> = {},
): UpNextEntry & UpNextCandidate {
  const episodes = item.episodes
    .filter(isRegularEpisode)
    .map((episode) => ({ ...episode, runtimeMinutes: null }));
  return {
    item,
    runtimeMinutes: 45,
    serviceName: null,
    isOnHouseholdService: false,
    latestRelease: null,
    releaseDate: '2027-01-01',
    releasedCount: Math.max(episodes.length, 1),
    episodes,
    viewers: progress.map(([viewer, watchedCount]) => ({
      ...viewer,
      watchedCount,
      lastWatchedAt: null,
      wasCaughtUp: false,
      isHidden: false,
      unwatchedIndexes: [...episodes.keys()].slice(watchedCount),
    })),
    coViewers: [],
    section: 'matching',
    absentMembers: [],
    isTracked: true,
    isUnassigned: false,
    groups: [],
    ...fields,
  };
}

export function createUpNextPage(entries: UpNextEntry[]): UpNextPage {
  return {
    counts: { watch: entries.length, read: 0, listen: 0, play: 0 },
    entries,
    nextOffset: null,
  };
}
