import type { CreatorDetails, Episode, ItemDetails, OmittedSeason } from '@/lib/api/generated';
import {
  completeSeason,
  getShowProgress,
  isRegularEpisode,
  type LocalTime,
} from '@/lib/progress/episodes';

import type { FollowOptions, FollowTarget } from './follow-target';
import {
  applyMutations,
  filterTargetMutations,
  type FollowState,
  type Mutation,
} from './mutations';

/** Returns the final `isDone` of each episode that `targetMutations` mark, by episode id. */
export function getEpisodeMarks(targetMutations: Mutation[]): Map<string, boolean> {
  const marks = applyMutations('episodeMarks', [], targetMutations);
  return new Map(marks.map(({ episodeId, isDone }) => [episodeId, isDone]));
}

export function getFollowState(
  {
    isFollowed,
    isMuted = false,
    isPrivate = false,
    alertMode = 'episodes',
  }: { isFollowed: boolean } & Partial<FollowOptions>,
  targetMutations: Mutation[],
): FollowState {
  const state = {
    isFollowed,
    isMuted,
    isPrivate,
    alertMode,
    hasLeftViewingGroup: false,
  };
  return applyMutations('follow', state, targetMutations);
}

export function applyToSummary<Summary extends FollowTarget>(
  summary: Summary,
  mutations: Mutation[],
): Summary {
  const { isFollowed } = getFollowState(summary, filterTargetMutations(mutations, summary.id));
  return { ...summary, isFollowed };
}

export function applyToCreator(creator: CreatorDetails, mutations: Mutation[]): CreatorDetails {
  const targetMutations = filterTargetMutations(mutations, creator.id);
  const { isFollowed, isMuted, isPrivate } = getFollowState(creator, targetMutations);
  return { ...creator, isFollowed, isMuted, isPrivate };
}

/** Adds the ids of those of `episodes` whose season has been loaded since `mutation` marked it. */
function addSeasonEpisodeIds(mutation: Mutation, episodes: Episode[]): Mutation {
  if (mutation.kind !== 'episode_marks' || !mutation.seasons) return mutation;
  const { episodeIds, seasons } = mutation;
  const seasonEpisodes = episodes
    .filter(isRegularEpisode)
    .filter(({ season, date }) => date !== null && seasons.includes(season));
  return { ...mutation, episodeIds: [...episodeIds, ...seasonEpisodes.map(({ id }) => id)] };
}

function applySeasonMarks(seasons: OmittedSeason[], targetMutations: Mutation[]): OmittedSeason[] {
  const markedSeasons = applyMutations('markedSeasons', [], targetMutations);
  const marks = getEpisodeMarks(targetMutations);
  return seasons.map((season) => {
    if (markedSeasons.includes(season.season)) return completeSeason(season);
    if (!season.nextEpisode || !marks.get(season.nextEpisode.id)) return season;
    return { ...season, watchedCount: season.watchedCount + 1, nextEpisode: null };
  });
}

function applyEpisodeMarks(episodes: Episode[], targetMutations: Mutation[]): Episode[] {
  const marks = getEpisodeMarks(
    targetMutations.map((mutation) => addSeasonEpisodeIds(mutation, episodes)),
  );
  return episodes.map((episode) => {
    const isDone = marks.get(episode.id) ?? episode.isDone;
    return isDone === episode.isDone ? episode : { ...episode, isDone };
  });
}

/** Returns `item` as it will be at `time`, once the server has `mutations`. */
export function applyToItem(
  item: ItemDetails,
  mutations: Mutation[],
  time: LocalTime,
): ItemDetails {
  const targetMutations = filterTargetMutations(mutations, item.id);
  const { isFollowed, isMuted, isPrivate, alertMode, hasLeftViewingGroup } = getFollowState(
    item,
    targetMutations,
  );
  const isMatchOpen = applyMutations('isMatchOpen', true, targetMutations);
  const result = {
    ...applyMutations('details', item, targetMutations),
    ...(!isMatchOpen && { customItemMatch: undefined }),
    isFollowed,
    isMuted,
    isPrivate,
    alertMode,
    coViewers: hasLeftViewingGroup ? [] : item.coViewers,
    episodes: applyEpisodeMarks(item.episodes, targetMutations),
    omittedSeasons: applySeasonMarks(item.omittedSeasons, targetMutations),
    progress: applyMutations('progress', item.progress, targetMutations),
  };
  return item.episodes.length > 0 ? { ...result, progress: getShowProgress(result, time) } : result;
}
