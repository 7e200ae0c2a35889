import type { BriefEntry, BriefRelease } from '@/lib/api/generated';

/** What a row shows of a release, in the brief and in the calendar. */
export type ListedRelease = Omit<BriefRelease, 'episodes' | 'isFinished'>;

/** The values of a release that the server has not described yet. */
export const EMPTY_RELEASE_FACTS: Omit<BriefRelease, keyof BriefEntry> = {
  episodes: [],
  isFinished: false,
  coViewers: [],
  event: null,
};

export function isReleaseDone({ episodes, isFinished }: BriefRelease): boolean {
  return episodes.length > 0 ? episodes.every((episode) => episode.isDone) : isFinished;
}
