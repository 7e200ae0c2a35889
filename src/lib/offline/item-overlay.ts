import type { Episode, ItemDetails, Person, Progress } from '@/lib/api/generated';
import { getShowProgress, type LocalTime } from '@/lib/progress/episodes';

import { getLatestFollows, type FollowOptions, type Mutation } from './mutations';

// Every overlay is idempotent: after a lost response, the data already contains the mutation.

export function selectTargetMutations(mutations: Mutation[], targetId: string): Mutation[] {
  return mutations.filter((mutation) => mutation.targetId === targetId);
}

/** Returns the final `isDone` of each episode that `targetMutations` mark, by episode id. */
export function getEpisodeMarks(targetMutations: Mutation[]): Map<string, boolean> {
  const marks = new Map<string, boolean>();
  for (const mutation of targetMutations) {
    if (mutation.kind === 'episode_marks') {
      for (const episodeId of mutation.episodeIds) marks.set(episodeId, mutation.isDone);
    } else if (mutation.kind === 'watch_prompt_answer' && mutation.answer.isWatched) {
      marks.set(mutation.answer.episodeId, true);
    }
  }
  return marks;
}

export function applyFollowOptions(
  { isMuted, isPrivate }: FollowOptions,
  targetMutations: Mutation[],
): FollowOptions {
  const options = { isMuted, isPrivate };
  let isMutedOnUndo = isMuted;
  for (const mutation of targetMutations) {
    if (mutation.kind === 'follow_options') {
      Object.assign(options, mutation.options);
    } else if (mutation.kind === 'follow' && !mutation.isFollowed) {
      isMutedOnUndo = options.isMuted;
      options.isMuted = false;
    } else if (mutation.kind === 'follow' && mutation.isUndo) {
      options.isMuted = isMutedOnUndo;
    }
  }
  return options;
}

/** Applies the mutations that set a field of `progress` directly: loves and item marks. */
export function applyItemFlags(progress: Progress, targetMutations: Mutation[]): Progress {
  const result = { ...progress };
  for (const mutation of targetMutations) {
    if (mutation.kind === 'love') result.isLoved = mutation.isLoved;
    if (mutation.kind === 'item_mark') result.isFinished = mutation.isDone;
  }
  return result;
}

/** Unfollowing an item, or making its follow private, leaves its viewing group. */
export function applyGroupExit(coViewers: Person[], targetMutations: Mutation[]): Person[] {
  const hasLeftGroup = targetMutations.some(
    (mutation) =>
      (mutation.kind === 'follow' && !mutation.isFollowed) ||
      (mutation.kind === 'follow_options' && mutation.options.isPrivate),
  );
  return hasLeftGroup ? [] : coViewers;
}

function applyEpisodeMarks(episodes: Episode[], targetMutations: Mutation[]): Episode[] {
  const marks = getEpisodeMarks(targetMutations);
  return episodes.map((episode) => {
    const isDone = marks.get(episode.id) ?? episode.isDone;
    return isDone === episode.isDone ? episode : { ...episode, isDone };
  });
}

/** Returns `item` as it will be once the server has `mutations`. */
export function applyToItem(
  item: ItemDetails,
  mutations: Mutation[],
  time: LocalTime,
): ItemDetails {
  const targetMutations = selectTargetMutations(mutations, item.id);
  const result = {
    ...item,
    ...applyFollowOptions(item, targetMutations),
    isFollowed: getLatestFollows(targetMutations).get(item.id)?.isFollowed ?? item.isFollowed,
    coViewers: applyGroupExit(item.coViewers, targetMutations),
    episodes: applyEpisodeMarks(item.episodes, targetMutations),
    progress: applyItemFlags(item.progress, targetMutations),
  };
  return item.episodes.length > 0 ? { ...result, progress: getShowProgress(result, time) } : result;
}
