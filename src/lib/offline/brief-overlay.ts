import type { Brief, BriefRelease } from '@/lib/api/generated';

import { getEpisodeMarks } from './item-overlay';
import { applyMutations, filterTargetMutations, type Mutation } from './mutations';
import { EMPTY_PROGRESS } from './mutations/follow-lists';

function applyToRelease(entry: BriefRelease, mutations: Mutation[]): BriefRelease {
  const targetMutations = filterTargetMutations(mutations, entry.itemId);
  if (targetMutations.length === 0) return entry;

  const marks = getEpisodeMarks(targetMutations);
  const progress = { ...EMPTY_PROGRESS, isFinished: entry.isFinished };
  return {
    ...entry,
    isFinished: applyMutations('progress', progress, targetMutations).isFinished,
    episodes: entry.episodes.map((episode) => ({
      ...episode,
      isDone: marks.get(episode.id) ?? episode.isDone,
    })),
  };
}

/** Returns `page` with the marks and open matches that it will have once the server has `mutations`. */
export function applyMarksToBrief(page: Brief, mutations: Mutation[]): Brief {
  const applyMarks = (entry: BriefRelease): BriefRelease => applyToRelease(entry, mutations);
  return {
    ...page,
    customItemMatches: page.customItemMatches.filter(({ customItem }) =>
      applyMutations('isMatchOpen', true, filterTargetMutations(mutations, customItem.id)),
    ),
    recentReleases: page.recentReleases.map(applyMarks),
    upcomingReleases: page.upcomingReleases.map(applyMarks),
    laterReleases: page.laterReleases.map(applyMarks),
  };
}
