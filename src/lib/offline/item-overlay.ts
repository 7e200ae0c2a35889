import type { CreatorDetails, Episode, ItemDetails } from '@/lib/api/generated';
import { getShowProgress, type LocalTime } from '@/lib/progress/episodes';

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

function applyEpisodeMarks(episodes: Episode[], targetMutations: Mutation[]): Episode[] {
  const marks = getEpisodeMarks(targetMutations);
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
  const result = {
    ...item,
    isFollowed,
    isMuted,
    isPrivate,
    alertMode,
    coViewers: hasLeftViewingGroup ? [] : item.coViewers,
    episodes: applyEpisodeMarks(item.episodes, targetMutations),
    progress: applyMutations('progress', item.progress, targetMutations),
  };
  return item.episodes.length > 0 ? { ...result, progress: getShowProgress(result, time) } : result;
}
